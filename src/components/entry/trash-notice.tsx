import Trash from 'lucide-react-native/icons/trash';

import { TRASH_RETENTION_DAYS } from '@/constants/limits';
import { useEntryUpdater } from '@/hooks/use-entry';
import { restoreFromTrash } from '@/services/entry/entry-updates';
import type { Entry } from '@/types/entry';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

export function TrashNotice({ entry }: { readonly entry: Entry }) {
	const applyUpdates = useEntryUpdater();
	if (!entry.deleted) return null;
	return (
		<Notice
			icon={Trash}
			title="This entry is in Trash"
			message={`Entries stay there for ${TRASH_RETENTION_DAYS} days.`}
		>
			<Button
				isCompact
				label="Restore"
				onPress={() => void applyUpdates([entry.id], restoreFromTrash)}
			/>
		</Notice>
	);
}
