import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { findAdjacentEntries } from '@/services/entry/entry-list';
import { countRevisions, listRevisions } from '@/services/entry/revisions';
import { listOnThisDay } from '@/services/looking-back/on-this-day';
import { listMonthPhotos, listPhotoGroups } from '@/services/looking-back/photo-list';
import { countCurrentStreak, summarizeYear } from '@/services/looking-back/year-summary';

import { RECORDS_QUERY_KEY } from './query-keys';
import { useListWindow } from './use-list-window';
import { useOpenJournal } from './use-runtime';

export function useOnThisDay(localDay: string, today: string) {
	const journal = useOpenJournal();
	return useListWindow(['on-this-day', localDay, today], (page) =>
		listOnThisDay(journal, localDay, today, page),
	);
}

export function usePhotoGroups() {
	const journal = useOpenJournal();
	return useListWindow(['photos'], (page) => listPhotoGroups(journal, page));
}

export function useMonthPhotos(month: string) {
	const journal = useOpenJournal();
	return useQuery({
		queryKey: [RECORDS_QUERY_KEY, 'month-photos', month],
		queryFn: () => listMonthPhotos(journal, month),
		gcTime: 0,
	});
}

/** `currentStreak` is 0 unless `year` is that of `today`. */
export function useYearSummary(year: number, today: string) {
	const journal = useOpenJournal();
	return useQuery({
		queryKey: [RECORDS_QUERY_KEY, 'year', year, today],
		queryFn: async () => ({
			...(await summarizeYear(journal, year)),
			currentStreak: parseInt(today) === year ? await countCurrentStreak(journal, today) : 0,
		}),
		placeholderData: keepPreviousData,
	});
}

export function useAdjacentEntries(entryId: string) {
	const journal = useOpenJournal();
	return useQuery({
		queryKey: [RECORDS_QUERY_KEY, 'adjacent-entries', entryId],
		queryFn: () => findAdjacentEntries(journal, entryId),
	}).data;
}

export function useRevisionCount(entryId: string) {
	const journal = useOpenJournal();
	return useQuery({
		queryKey: [RECORDS_QUERY_KEY, 'revision-count', entryId],
		queryFn: () => countRevisions(journal, entryId),
	}).data;
}

export function useRevisions(entryId: string) {
	const journal = useOpenJournal();
	return useQuery({
		queryKey: [RECORDS_QUERY_KEY, 'revisions', entryId],
		queryFn: () => listRevisions(journal, entryId),
		gcTime: 0,
	});
}
