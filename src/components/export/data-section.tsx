import { router } from 'expo-router';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderOutput from 'lucide-react-native/icons/folder-output';

import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { useLastBackupLabel } from './use-last-backup-label';

/** The Export and Import rows of Settings. */
export function DataSection() {
	return (
		<RowGroup label="Your data">
			<ListRow
				icon={FolderOutput}
				title="Export and backup"
				description={useLastBackupLabel()}
				onPress={() => router.navigate('/settings/export')}
			/>
			<ListRow
				icon={FolderInput}
				title="Import"
				description="From a backup or another app"
				onPress={() => router.navigate('/settings/import')}
			/>
		</RowGroup>
	);
}
