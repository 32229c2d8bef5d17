import { useMutation } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { describeError } from '@/errors/user-error';
import { useDeviceValue } from '@/hooks/use-device-value';
import { usePendingEntryCount } from '@/hooks/use-sync-state';
import { SYNC_CHECKPOINT } from '@/services/sync/sync-values';
import { useSyncStore } from '@/stores/sync-store';
import { formatInstant } from '@/utils/format-date';
import { formatCount } from '@/utils/format-number';

import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { Spinner } from '../ui/spinner';
import { SyncBanner } from './sync-banner';

function describeStatus(pendingCount: number | undefined, isRunning: boolean, hasSynced: boolean) {
	if (pendingCount)
		return {
			icon: CloudUpload,
			title: `${formatCount(pendingCount, 'entry', 'entries')} waiting to sync`,
		};
	if (!isRunning) return { icon: CloudOff, title: 'Not syncing' };
	return pendingCount === 0 && hasSynced
		? { icon: CloudCheck, title: 'All entries are synced' }
		: { icon: CloudUpload, title: 'Syncing…' };
}

export function SyncStatusGroup() {
	const { syncNow, error, progress } = useSyncStore();
	const pendingCount = usePendingEntryCount();
	const [checkpoint] = useDeviceValue(SYNC_CHECKPOINT);
	const manualSync = useMutation({ mutationFn: async () => syncNow?.() });
	const lastSyncTime = checkpoint?.lastSyncTime;
	return (
		<>
			<SyncBanner />
			<RowGroup label="Sync">
				<ListRow
					testID="sync-status"
					{...describeStatus(
						pendingCount,
						syncNow !== null && !error,
						Boolean(checkpoint?.cursor) && !progress,
					)}
					description={
						lastSyncTime
							? `Last synced ${formatInstant(lastSyncTime, 'dateTime')}`
							: 'Not synced yet'
					}
				/>
				{error ? (
					<ListRow
						icon={CloudAlert}
						isDestructive
						title="Couldn’t sync"
						description={`${describeError(error)} Your entries are saved on this device.`}
					/>
				) : null}
				{syncNow && (
					<ListRow
						icon={RefreshCw}
						title="Sync now"
						trailing={manualSync.isPending ? <Spinner /> : null}
						onPress={() => manualSync.mutate()}
					/>
				)}
			</RowGroup>
		</>
	);
}
