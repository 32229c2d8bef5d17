import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { loadEntry, updateEntries } from '@/services/entry/entry-store';
import { moveToTrash, restoreFromTrash } from '@/services/entry/entry-updates';
import { KNOWN_PAGES } from '@/services/publishing/sharing-values';
import type { RecordUpdate } from '@/services/record/record-store';
import { requestConfirmation } from '@/stores/confirmation-store';
import { showErrorToast, showToast } from '@/stores/toast';
import { formatCount } from '@/utils/format-number';

import { RECORDS_QUERY_KEY } from './query-keys';
import { useDeviceValue } from './use-device-value';
import { useOpenJournal } from './use-runtime';

/** `data` is null if the journal does not hold `entryId`. */
export function useEntryQuery(entryId: string) {
	const journal = useOpenJournal();
	return useQuery({
		queryKey: [RECORDS_QUERY_KEY, 'entry', entryId],
		queryFn: () => loadEntry(journal, entryId),
	});
}

/** Returns a function that applies updates, shows a failure, and resolves to whether it succeeded. */
export function useEntryUpdater() {
	const journal = useOpenJournal();
	return useCallback(
		async (entryIds: readonly string[], ...updates: readonly RecordUpdate[]) => {
			try {
				await updateEntries(journal, entryIds, ...updates);
				return true;
			} catch (error) {
				showErrorToast(error);
				return false;
			}
		},
		[journal],
	);
}

/** Returns a function that asks, moves entries to Trash, and resolves to whether it did. */
export function useEntryDeletion() {
	const applyUpdates = useEntryUpdater();
	const [pages] = useDeviceValue(KNOWN_PAGES);
	return async (entryIds: readonly string[]) => {
		const isSingle = entryIds.length === 1;
		const hasPage = pages?.some(({ entryId }) => entryIds.includes(entryId));
		const pageNote = isSingle
			? ' Its published page is taken down.'
			: ' Their published pages are taken down.';
		const isConfirmed = await requestConfirmation({
			title: isSingle
				? 'Delete this entry?'
				: `Delete ${formatCount(entryIds.length, 'entry', 'entries')}?`,
			message: `${isSingle ? 'It stays' : 'They stay'} in Trash for 30 days.${hasPage ? pageNote : ''}`,
			confirmLabel: 'Delete',
			isDestructive: true,
		});
		if (!isConfirmed || !(await applyUpdates(entryIds, moveToTrash))) return false;
		showToast('Moved to Trash', {
			label: 'Undo',
			onPress: () => void applyUpdates(entryIds, restoreFromTrash),
		});
		return true;
	};
}
