import Pause from 'lucide-react-native/icons/pause';
import { View } from 'react-native';

import { useDeviceValue } from '@/hooks/use-device-value';
import { SYNC_MODE } from '@/services/account/account-values';
import type { SyncProgress } from '@/services/sync/sync-session';
import { useAccountStore } from '@/stores/account-store';
import { showToast } from '@/stores/toast';

import { Card } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { ProgressBar } from '../ui/progress-bar';

export function SyncProgressCard({ direction, ...counts }: SyncProgress) {
	const pushLabel = useAccountStore(({ cipher }) => (cipher ? 'Encrypting' : 'Uploading'));
	const [, setSyncMode] = useDeviceValue(SYNC_MODE);
	const pauseSync = async () => {
		await setSyncMode('off');
		showToast('Sync is off', { label: 'Resume', onPress: () => void setSyncMode('cloud') });
	};
	return (
		<Card className="flex-row items-center gap-2 pe-2">
			<View className="flex-1">
				<ProgressBar label={direction === 'pull' ? 'Downloading' : pushLabel} {...counts} />
			</View>
			<IconButton
				icon={Pause}
				size={18}
				tone="muted"
				label="Pause sync"
				onPress={pauseSync}
			/>
		</Card>
	);
}
