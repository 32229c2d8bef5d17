import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { TRASH_RETENTION_DAYS } from '@common/api/limits';
import { useEntryUpdater } from '@/hooks/use-entry';
import { useOpenJournal } from '@/hooks/use-runtime';
import { useEntryPurge, useTrashList } from '@/hooks/use-trash';
import { restoreFromTrash } from '@/services/entry/entry-updates';
import { listTrashIds } from '@/services/trash/trash-list';
import { showErrorToast, showToast } from '@/stores/toast';
import { formatLocalDay } from '@/utils/format-date';

import { ContextMenu } from '../entry-list/context-menu';
import { EntryList } from '../entry-list/entry-list';
import type { EntryRowMenuProps } from '../entry-list/entry-row-menu';
import { Page } from '../layout/page';
import { Button } from '../ui/button';
import { StatusView } from '../ui/status-view';

function TrashRowMenu({ entry, onClosed }: EntryRowMenuProps) {
	const applyUpdates = useEntryUpdater();
	const purgeEntries = useEntryPurge();
	const restoreEntry = async () => {
		if (await applyUpdates([entry.id], restoreFromTrash)) showToast('Restored to the Timeline');
	};
	return (
		<ContextMenu
			title={formatLocalDay(entry.localDay, 'short')}
			actions={[
				{ title: 'Restore', icon: Undo2, onSelect: () => void restoreEntry() },
				{
					title: 'Delete for good',
					icon: Trash,
					isDestructive: true,
					onSelect: () => void purgeEntries([entry.id]),
				},
			]}
			onClosed={onClosed}
		/>
	);
}

export function TrashPage() {
	const journal = useOpenJournal();
	const query = useTrashList();
	const purgeEntries = useEntryPurge();
	const emptyTrash = () => listTrashIds(journal).then(purgeEntries, showErrorToast);
	return (
		<Page
			title="Trash"
			subtitle={`Deleted entries stay here for ${TRASH_RETENTION_DAYS} days.`}
			layout="list"
			actions={
				Boolean(query.data?.length) && (
					<Button isCompact variant="ghost" label="Empty Trash" onPress={emptyTrash} />
				)
			}
		>
			<EntryList
				query={query}
				Menu={TrashRowMenu}
				emptyView={<StatusView icon={Trash} message="Trash is empty." />}
			/>
		</Page>
	);
}
