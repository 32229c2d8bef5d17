import Hash from 'lucide-react-native/icons/hash';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useEntryDeletion } from '@/hooks/use-entry';
import { useOpenJournal } from '@/hooks/use-runtime';
import { TAG_FIELD_PREFIX } from '@/services/entry/entry-fields';
import { setEntryFlag } from '@/services/entry/entry-flags';
import { showErrorToast, showToast } from '@/stores/toast';
import { formatCount } from '@/utils/format-number';

import { TagNameSheet } from '../tags/tag-name-sheet';
import type { MenuAction } from '../ui/menu-sheet';

/** The actions that change a selection, each in one transaction. Render `tagSheet` beside the menu. */
export function useBulkActions(entryIds: readonly string[], onDone: () => void) {
	const journal = useOpenJournal();
	const deleteEntries = useEntryDeletion();
	const [isTagging, setIsTagging] = useState(false);

	const applyFlag = (name: string, value: boolean, summary: string) =>
		void setEntryFlag(journal, entryIds, name, value).then((changedIds) => {
			showToast(`${summary} ${formatCount(entryIds.length, 'entry', 'entries')}`, {
				label: 'Undo',
				onPress: () =>
					void setEntryFlag(journal, changedIds, name, !value).catch(showErrorToast),
			});
			onDone();
		}, showErrorToast);

	const editActions: MenuAction[] = [
		{ title: 'Add a tag', icon: Hash, onSelect: () => setIsTagging(true) },
		{ title: 'Star', icon: Star, onSelect: () => applyFlag('starred', true, 'Starred') },
		{
			title: 'Remove star',
			icon: StarOff,
			onSelect: () => applyFlag('starred', false, 'Removed the star from'),
		},
	];
	const deleteAction: MenuAction = {
		title: 'Delete',
		icon: Trash,
		isDestructive: true,
		onSelect: () => void deleteEntries(entryIds).then((isDeleted) => isDeleted && onDone()),
	};
	const tagSheet = isTagging && (
		<TagNameSheet
			title="Add a tag"
			description={`To ${formatCount(entryIds.length, 'entry', 'entries')}.`}
			submitLabel="Add tag"
			suggestionLabel="Your tags"
			onSubmit={(tag) => applyFlag(TAG_FIELD_PREFIX + tag, true, 'Tagged')}
			onClosed={() => setIsTagging(false)}
		/>
	);
	return { editActions, deleteAction, tagSheet };
}
