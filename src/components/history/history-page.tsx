import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import FileClock from 'lucide-react-native/icons/file-clock';
import { useState } from 'react';

import { useEntryQuery } from '@/hooks/use-entry';
import { navigateBack } from '@/hooks/use-entry-navigation';
import { useRevisions } from '@/hooks/use-looking-back';
import { useOpenJournal } from '@/hooks/use-runtime';
import { restoreRevision } from '@/services/entry/restore-revision';
import type { Revision } from '@/services/entry/revisions';
import { showErrorToast, showToast } from '@/stores/toast';

import { Page } from '../layout/page';
import { LabelledGroup } from '../ui/row-group';
import { ErrorView, LoadingView, StatusView } from '../ui/status-view';
import { RevisionCard } from './revision-card';

function RevisionList({ entryId }: { readonly entryId: string }) {
	const journal = useOpenJournal();
	const entryQuery = useEntryQuery(entryId);
	const revisionQuery = useRevisions(entryId);
	const [expandedIndex, setExpandedIndex] = useState<number | null>(0);
	const restoration = useMutation({
		mutationFn: (revision: Revision) => restoreRevision(journal, revision),
		onSuccess() {
			showToast('Version restored');
			navigateBack();
		},
		onError: showErrorToast,
	});

	const failedQuery = [entryQuery, revisionQuery].find(({ isError }) => isError);
	if (failedQuery) return <ErrorView error={failedQuery.error} onRetry={failedQuery.refetch} />;
	const [entry, revisions] = [entryQuery.data, revisionQuery.data];
	if (entry === undefined || !revisions) return <LoadingView />;
	if (!entry || revisions.length === 0)
		return (
			<StatusView
				icon={FileClock}
				message="No earlier versions. Each time you edit this entry, the text it had is kept here."
			/>
		);

	return (
		<LabelledGroup footnote="When you restore a version, the text that it replaces is kept here too.">
			{revisions.map((revision, index) => (
				<RevisionCard
					key={revision.id}
					revision={revision}
					currentText={entry.text}
					isExpanded={index === expandedIndex}
					isDisabled={restoration.isPending}
					onToggle={() => setExpandedIndex(index === expandedIndex ? null : index)}
					onRestore={() => restoration.mutate(revision)}
				/>
			))}
		</LabelledGroup>
	);
}

export function HistoryPage() {
	const { id } = useLocalSearchParams<{ id: string }>();
	return (
		<Page title="History" subtitle="Earlier versions, kept on this device.">
			<RevisionList entryId={id} />
		</Page>
	);
}
