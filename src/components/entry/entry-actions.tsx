import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';

import { useEntryDeletion, useEntryUpdater } from '@/hooks/use-entry';
import { navigateBack } from '@/hooks/use-entry-navigation';
import { playHaptic } from '@/platform/haptics';
import { setEntryFields } from '@/services/entry/entry-updates';
import type { Entry } from '@/types/entry';

import { AdjacentEntryButtons } from '../timeline/adjacent-entry-buttons';
import { IconButton } from '../ui/icon-button';
import { ShareButton } from './share-button';

/** The icon buttons at the top right of the entry page. */
export function EntryActions({ entry }: { readonly entry: Entry }) {
	const applyUpdates = useEntryUpdater();
	const deleteEntries = useEntryDeletion();
	const toggleStar = () => {
		playHaptic('selection');
		void applyUpdates([entry.id], setEntryFields({ starred: !entry.starred }));
	};
	const confirmDeletion = async () => {
		if (await deleteEntries([entry.id])) navigateBack();
	};
	return (
		<>
			<AdjacentEntryButtons entryId={entry.id} />
			<IconButton
				icon={Star}
				label={entry.starred ? 'Remove star' : 'Star'}
				tone={entry.starred ? 'star' : undefined}
				isFilled={entry.starred}
				onPress={toggleStar}
			/>
			<ShareButton entry={entry} />
			<IconButton icon={Trash} label="Delete" onPress={() => void confirmDeletion()} />
		</>
	);
}
