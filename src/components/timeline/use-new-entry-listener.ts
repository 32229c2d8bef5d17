import { noop } from 'es-toolkit/function/noop';
import { useEffect, useEffectEvent } from 'react';

import { useOpenJournal } from '@/hooks/use-runtime';
import { loadRecord } from '@/services/record/record-store';
import { useLayoutStore } from '@/stores/layout-store';

/** Calls `onNewEntry` when the writer opens a draft, from whichever screen or shortcut. */
export function useNewEntryListener(onNewEntry: () => void): void {
	const journal = useOpenJournal();
	const checkEntry = useEffectEvent(async (entryId: string) => {
		if ((await loadRecord(journal, entryId))?.isDraft) onNewEntry();
	});
	useEffect(
		() =>
			useLayoutStore.subscribe(({ openEntryId }, previous) => {
				// The editor reports a failed read of the same record.
				if (openEntryId && openEntryId !== previous.openEntryId)
					checkEntry(openEntryId).catch(noop);
			}),
		[],
	);
}
