import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';

import { useEntryDeletion, useEntryUpdater } from '@/hooks/use-entry';
import { navigateToEditor } from '@/hooks/use-entry-navigation';
import { setEntryFields } from '@/services/entry/entry-updates';
import type { EntryListItem } from '@/types/entry';
import { formatLocalDay } from '@/utils/format-date';

import type { MenuAction } from '../ui/menu-sheet';
import { ContextMenu } from './context-menu';

export interface EntryRowMenuProps {
	readonly entry: EntryListItem;
	/** Starts a selection with this entry. */
	readonly onSelect: () => void;
	readonly onClosed: () => void;
}

/** The actions behind a long press on a row. */
export function EntryRowMenu({ entry, onSelect, onClosed }: EntryRowMenuProps) {
	const applyUpdates = useEntryUpdater();
	const deleteEntries = useEntryDeletion();
	const actions: MenuAction[] = [
		{ title: 'Edit', icon: Pencil, onSelect: () => navigateToEditor(entry.id) },
		{
			title: entry.starred ? 'Remove star' : 'Star',
			icon: Star,
			onSelect: () =>
				void applyUpdates([entry.id], setEntryFields({ starred: !entry.starred })),
		},
		{ title: 'Select', icon: CircleCheck, onSelect },
		{
			title: 'Delete',
			icon: Trash,
			isDestructive: true,
			onSelect: () => void deleteEntries([entry.id]),
		},
	];
	return (
		<ContextMenu
			title={formatLocalDay(entry.localDay, 'short')}
			actions={actions}
			onClosed={onClosed}
		/>
	);
}
