import { zodResolver } from '@hookform/resolvers/zod';
import Footprints from 'lucide-react-native/icons/footprints';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { describeError } from '@/errors/user-error';
import { useOpenJournal } from '@/hooks/use-runtime';
import { templateFormSchema, type TemplateFormValues } from '@/services/watch/template-form';
import { deleteTemplate, type QuickTemplate, saveTemplate } from '@/services/watch/templates';
import { showErrorToast, showToast } from '@/stores/toast';

import { Button } from '../ui/button';
import { ErrorText } from '../ui/error-message';
import { FormField } from '../ui/form-field';
import { SwitchRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { Sheet } from '../ui/sheet';

interface TemplateSheetProps {
	readonly initialValues: TemplateFormValues;
	/** Undefined for a new template. */
	readonly storedTemplate: QuickTemplate | undefined;
	/** `values` is null after a save or a delete. */
	readonly onClosed: (values: TemplateFormValues | null) => void;
}

export function TemplateSheet({ initialValues, storedTemplate, onClosed }: TemplateSheetProps) {
	const journal = useOpenJournal();
	const [original] = useState(storedTemplate);
	const [status, setStatus] = useState<'open' | 'dismissed' | 'committed'>('open');
	const { control, formState, getValues, handleSubmit, setError } = useForm({
		resolver: zodResolver(templateFormSchema),
		defaultValues: initialValues,
	});

	const showFailure = (error: unknown) => setError('root', { message: describeError(error) });
	const submitForm = handleSubmit((template) =>
		saveTemplate(journal, template).then(() => setStatus('committed'), showFailure),
	);
	const removeTemplate = (template: QuickTemplate) =>
		deleteTemplate(journal, template.id).then(() => {
			setStatus('committed');
			showToast('Quick entry deleted', {
				label: 'Undo',
				onPress: () => void saveTemplate(journal, template).catch(showErrorToast),
			});
		}, showFailure);

	return (
		<Sheet
			title={original ? 'Edit quick entry' : 'New quick entry'}
			isOpen={status === 'open'}
			onClose={() => setStatus((current) => (current === 'open' ? 'dismissed' : current))}
			onClosed={() => onClosed(status === 'committed' ? null : getValues())}
		>
			<FormField control={control} name="title" label="Title" placeholder="Morning run" />
			<FormField
				multiline
				control={control}
				name="text"
				label="Text"
				description="What the entry says. Leave it empty to use the title."
				className="min-h-20 web:resize-none"
			/>
			<FormField
				control={control}
				name="tags"
				label="Tags"
				placeholder="running, outdoors"
				autoCapitalize="none"
			/>
			<Controller
				control={control}
				name="includeActivity"
				render={({ field }) => (
					<RowGroup>
						<SwitchRow
							icon={Footprints}
							title="Include activity"
							description="Such as walking or cycling"
							isOn={field.value}
							onChange={field.onChange}
						/>
					</RowGroup>
				)}
			/>
			{formState.errors.root && <ErrorText message={formState.errors.root.message} />}
			<View className="gap-2">
				<Button label="Save" isBusy={formState.isSubmitting} onPress={submitForm} />
				{original && (
					<Button
						variant="dangerGhost"
						label="Delete quick entry"
						onPress={() => removeTemplate(original)}
					/>
				)}
			</View>
		</Sheet>
	);
}
