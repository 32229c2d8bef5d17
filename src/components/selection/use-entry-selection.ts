import { useCallback, useState } from 'react';

export interface EntrySelection {
	/** Null outside selection mode. It holds ids only, so it survives paging and a changed search. */
	readonly selectedIds: ReadonlySet<string> | null;
	/** Also enters selection mode. */
	readonly toggleEntry: (entry: { readonly id: string }) => void;
	readonly endSelection: () => void;
}

export function useEntrySelection(): EntrySelection {
	const [selectedIds, setSelectedIds] = useState<EntrySelection['selectedIds']>(null);
	const toggleEntry = useCallback<EntrySelection['toggleEntry']>(({ id }) => {
		setSelectedIds((previousIds) => {
			const nextIds = new Set(previousIds);
			if (!nextIds.delete(id)) nextIds.add(id);
			return nextIds;
		});
	}, []);
	return { selectedIds, toggleEntry, endSelection: () => setSelectedIds(null) };
}
