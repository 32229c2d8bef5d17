import Trash from 'lucide-react-native/icons/trash';

import { useEntryUpdater } from '@/hooks/use-entry';
import { restoreFromTrash } from '@/services/entry/entry-updates';
import type { Entry } from '@/types/entry';

import { describeDaysLeft } from '../trash/days-left';
import { PurgeButton } from '../trash/purge-button';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

export function TrashNotice({ entry }: { readonly entry: Entry }) {
	const applyUpdates = useEntryUpdater();
	if (!entry.deleted) return null;
	return (
		<Notice
			icon={Trash}
			title="This entry is in Trash"
			message={`${describeDaysLeft(entry.deletedAt)} to restore it.`}
		>
			<Button
				isCompact
				label="Restore"
				onPress={() => void applyUpdates([entry.id], restoreFromTrash)}
			/>
			<PurgeButton entryId={entry.id} />
		</Notice>
	);
}
