import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { loadGazetteer } from '@/runtime/gazetteer-loading';
import { queueContextCompletion } from '@/services/context/completion-queue';
import type { ContextItem } from '@/services/context/context-settings';
import { updateEntries } from '@/services/entry/entry-store';
import type { RecordUpdate } from '@/services/record/record-store';

import { useAdapters, useOpenJournal } from './use-runtime';

const MIN_SEARCH_LENGTH = 2;
const SUGGESTION_COUNT = 3;

/** Undefined while it is being read, which happens on each mount. */
export function useHasLocationPermission(): boolean | undefined {
	const { locationSource } = useAdapters();
	return useQuery({
		queryKey: ['locationPermission'],
		queryFn: () => locationSource.hasPermission(),
		gcTime: 0,
	}).data;
}

export function useTownSuggestions(searchText: string) {
	const { data = [] } = useQuery({
		queryKey: ['towns', searchText],
		queryFn: async () =>
			searchText.trim().length < MIN_SEARCH_LENGTH
				? []
				: (await loadGazetteer()).searchTowns(searchText, SUGGESTION_COUNT),
		placeholderData: keepPreviousData,
		gcTime: 0,
	});
	return data;
}

/** Applies the writer's change to `item`. A changed place has its name and weather looked up. */
export function useContextMutation(entryId: string, item: ContextItem) {
	const journal = useOpenJournal();
	return useMutation({
		mutationFn: async (update: RecordUpdate) => {
			await updateEntries(journal, [entryId], update);
			if (item === 'place') await queueContextCompletion(journal, [entryId]);
		},
	});
}
