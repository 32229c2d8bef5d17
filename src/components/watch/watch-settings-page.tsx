import { isEqual } from 'es-toolkit/predicate/isEqual';
import Plus from 'lucide-react-native/icons/plus';
import Watch from 'lucide-react-native/icons/watch';
import { useState } from 'react';

import { useRuntime } from '@/hooks/use-runtime';
import { useTemplates } from '@/hooks/use-watch-settings';
import type { TemplateFormValues } from '@/services/watch/template-form';
import { moveTemplate, type QuickTemplate } from '@/services/watch/templates';
import { showErrorToast, showToast } from '@/stores/toast';

import { Page } from '../layout/page';
import { IconButton } from '../ui/icon-button';
import { RowGroup } from '../ui/row-group';
import { ErrorView, LoadingView, StatusView } from '../ui/status-view';
import { TemplateRow } from './template-row';
import { TemplateSheet } from './template-sheet';
import { WatchAccessGroup } from './watch-access-group';

const UNPAIRED_NOTE = 'With sync on, these reach your Apple Watch through your iPhone.';

function toFormValues(id: string, template?: QuickTemplate): TemplateFormValues {
	const tags = template?.tags.join(', ') ?? '';
	return { id, title: '', text: '', includeActivity: false, ...template, tags };
}

export function WatchSettingsPage() {
	const { journal, adapters } = useRuntime();
	const { data: templates, error, isPending, refetch } = useTemplates();
	const [editedValues, setEditedValues] = useState<TemplateFormValues | null>(null);
	const findTemplate = (templateId: string) => templates?.find(({ id }) => id === templateId);

	const finishEditing = (values: TemplateFormValues | null) => {
		setEditedValues(null);
		if (!values || isEqual(values, toFormValues(values.id, findTemplate(values.id)))) return;
		showToast('Quick entry not saved', {
			label: 'Reopen',
			onPress: () => setEditedValues(values),
		});
	};

	return (
		<Page
			title="Watch"
			subtitle={adapters.watchTransport ? undefined : UNPAIRED_NOTE}
			floatingButtons={
				<IconButton
					variant="primary"
					icon={Plus}
					label="Add quick entry"
					onPress={() => setEditedValues(toFormValues(journal.generateId()))}
				/>
			}
		>
			{isPending && <LoadingView />}
			{error && <ErrorView error={error} onRetry={refetch} />}
			{templates?.length === 0 && (
				<StatusView icon={Watch} message="No quick entries — tap + to make one." />
			)}
			{!!templates?.length && (
				<RowGroup label="Quick entries" footnote="One tap on the watch saves the entry.">
					{templates.map((template, index) => (
						<TemplateRow
							key={template.id}
							template={template}
							isFirst={index === 0}
							isLast={index === templates.length - 1}
							onEdit={() => setEditedValues(toFormValues(template.id, template))}
							onMove={(offset) =>
								moveTemplate(journal, template.id, offset).catch(showErrorToast)
							}
						/>
					))}
				</RowGroup>
			)}
			{adapters.cameraRoll && <WatchAccessGroup cameraRoll={adapters.cameraRoll} />}
			{editedValues && (
				<TemplateSheet
					initialValues={editedValues}
					storedTemplate={findTemplate(editedValues.id)}
					onClosed={finishEditing}
				/>
			)}
		</Page>
	);
}
