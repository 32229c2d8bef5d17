import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';

import { useLock } from '@/hooks/use-lock';
import { useLockStore } from '@/stores/lock-store';

import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { TIMEOUT_LABELS } from './timeout-labels';

/** The Privacy group of Settings. */
export function PrivacySettings() {
	const lock = useLock();
	const settings = useLockStore((state) => state.settings);
	return (
		<RowGroup label="Privacy">
			<ListRow
				icon={KeyRound}
				title="Passcode"
				description={
					settings ? `Locks ${TIMEOUT_LABELS[settings.timeoutSec].toLowerCase()}` : 'Off'
				}
				onPress={() => router.navigate('/settings/lock')}
			/>
			{settings && (
				<ListRow icon={Lock} title="Lock now" trailing={null} onPress={lock.lockNow} />
			)}
		</RowGroup>
	);
}
