import { purgeFromTrash } from '@/services/entry/entry-updates';
import { listTrashPage } from '@/services/trash/trash-list';
import { requestConfirmation } from '@/stores/confirmation-store';
import { showToast } from '@/stores/toast';
import { formatCount } from '@/utils/format-number';

import { useEntryUpdater } from './use-entry';
import { useListWindow } from './use-list-window';
import { useOpenJournal } from './use-runtime';

export function useTrashList() {
	const journal = useOpenJournal();
	return useListWindow(['trash'], (page) => listTrashPage(journal, page));
}

/** Returns a function that asks, purges entries in Trash, and resolves to whether it did. */
export function useEntryPurge() {
	const applyUpdates = useEntryUpdater();
	return async (entryIds: readonly string[]) => {
		const isConfirmed = await requestConfirmation({
			title: `Delete ${formatCount(entryIds.length, 'entry', 'entries')} for good?`,
			message:
				'The text, history and photos are removed from your devices and the server. This cannot be undone.',
			confirmLabel: 'Delete for good',
			isDestructive: true,
		});
		if (!isConfirmed || !(await applyUpdates(entryIds, purgeFromTrash))) return false;
		showToast('Deleted for good');
		return true;
	};
}
