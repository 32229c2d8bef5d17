import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';

import { useEntryQuery } from '@/hooks/use-entry';
import { navigateBack } from '@/hooks/use-entry-navigation';
import { useOpenJournal } from '@/hooks/use-runtime';
import {
	canJoinVersions,
	keepAllVersions,
	keepVersion,
} from '@/services/conflict/resolve-conflict';
import { showErrorToast } from '@/stores/toast';
import type { Entry } from '@/types/entry';

import { Page } from '../layout/page';
import { Button } from '../ui/button';
import { LabelledGroup } from '../ui/row-group';
import { ErrorView, LoadingView, StatusView } from '../ui/status-view';
import { VersionCard } from './version-card';

function VersionChoice({ entry }: { readonly entry: Entry }) {
	const journal = useOpenJournal();
	const resolution = useMutation({
		mutationFn: (text: string | null) =>
			text === null ? keepAllVersions(journal, entry) : keepVersion(journal, entry, text),
		onSuccess: navigateBack,
		onError: showErrorToast,
	});
	const { texts } = entry;
	const joinNote = canJoinVersions(entry)
		? 'Kept together, they follow one another in this entry.'
		: 'Together they are too long, so each is kept as its own entry.';
	return (
		<Page title="Versions" subtitle="The words that differ are marked.">
			{texts.map((text, index) => (
				<LabelledGroup key={index} label={`Version ${index + 1}`}>
					<VersionCard
						text={text}
						otherText={texts[index === 0 ? 1 : 0] ?? ''}
						isDisabled={resolution.isPending}
						onKeep={() => resolution.mutate(text)}
					/>
				</LabelledGroup>
			))}
			<LabelledGroup
				footnote={`${joinNote} A version that you don’t keep stays in the entry’s history on this device.`}
			>
				<Button
					label={texts.length === 2 ? 'Keep both' : 'Keep all'}
					isDisabled={resolution.isPending}
					onPress={() => resolution.mutate(null)}
				/>
			</LabelledGroup>
		</Page>
	);
}

export function ConflictPage() {
	const { id } = useLocalSearchParams<{ id: string }>();
	const query = useEntryQuery(id);
	if (query.data?.hasConflict) return <VersionChoice entry={query.data} />;
	return (
		<Page title="Versions">
			{query.isError && (
				<ErrorView error={query.error} onRetry={() => void query.refetch()} />
			)}
			{query.isPending && <LoadingView />}
			{query.isSuccess && (
				<StatusView icon={Check} message="There is nothing left to choose." />
			)}
		</Page>
	);
}
