import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { listTags } from '@/services/tag/tag-list';
import { normalizeTag } from '@common/tags';

import { RECORDS_QUERY_KEY } from './query-keys';
import { useOpenJournal } from './use-runtime';

/** The tags that contain `searchText`, most used first. */
export function useTags(searchText = '', limit?: number) {
	const journal = useOpenJournal();
	const fragment = normalizeTag(searchText) ?? '';
	return useQuery({
		queryKey: [RECORDS_QUERY_KEY, 'tags', fragment, limit],
		queryFn: () => listTags(journal, fragment, limit),
		placeholderData: keepPreviousData,
	});
}
