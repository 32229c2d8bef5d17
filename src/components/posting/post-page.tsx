import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { useEntryQuery } from '@/hooks/use-entry';
import { useOpenJournal } from '@/hooks/use-runtime';
import { SHARING_QUERY_KEY } from '@/hooks/use-sharing';
import { getDeviceValue } from '@/services/device-values';
import { MASTODON_ACCOUNT, POST_DRAFTS } from '@/services/publishing/sharing-values';

import { MissingPage } from '../layout/missing-page';
import { Page } from '../layout/page';
import { ErrorView, LoadingView } from '../ui/status-view';
import { PostComposer } from './post-composer';

/** Never cached: the composer starts from these values and does not follow them. */
function useInitialValues(entryId: string) {
	const journal = useOpenJournal();
	return useQuery({
		queryKey: [SHARING_QUERY_KEY, 'composer', entryId],
		gcTime: 0,
		queryFn: async () => ({
			storedDraft: (await getDeviceValue(journal, POST_DRAFTS))[entryId],
			limits: (await getDeviceValue(journal, MASTODON_ACCOUNT))?.limits,
		}),
	});
}

export function PostPage() {
	const { id } = useLocalSearchParams<{ id: string }>();
	const entryQuery = useEntryQuery(id);
	const valuesQuery = useInitialValues(id);
	const entry = entryQuery.data;
	if (entry === null || entry?.deleted) return <MissingPage />;
	const failedQuery = [entryQuery, valuesQuery].find(({ isError }) => isError);
	const status = failedQuery ? (
		<ErrorView error={failedQuery.error} onRetry={() => void failedQuery.refetch()} />
	) : (
		<LoadingView />
	);
	return (
		<Page title="Post">
			{entry && valuesQuery.data ? (
				<PostComposer key={id} entry={entry} {...valuesQuery.data} />
			) : (
				status
			)}
		</Page>
	);
}
