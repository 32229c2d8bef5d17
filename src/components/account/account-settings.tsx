import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';

import { useDeviceValue } from '@/hooks/use-device-value';
import { SYNC_MODE } from '@/services/account/account-values';
import { useAccountStore } from '@/stores/account-store';

import { ListRow, SwitchRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';

const ENCRYPTION_DESCRIPTIONS = {
	undecided: 'Not chosen yet',
	off: 'Off',
	locked: 'This device needs your code',
	on: 'On: only your devices can read your journal',
};

/** The account's section of Settings. */
export function AccountSettings() {
	const { account, syncMode, encryptionStatus } = useAccountStore();
	const [, setSyncMode] = useDeviceValue(SYNC_MODE);
	const isSyncOn = account !== null && syncMode === 'cloud';
	const changeSyncMode = (isOn: boolean) => {
		void setSyncMode(isOn ? 'cloud' : 'off');
		if (!account) router.navigate('/sign-in');
	};
	return (
		<RowGroup label="Account and sync">
			<ListRow
				icon={UserRound}
				title="Account"
				description={account?.email ?? 'Not signed in'}
				onPress={() => router.navigate('/settings/account')}
			/>
			<SwitchRow
				icon={Cloud}
				title="Cloud sync"
				description={
					isSyncOn
						? 'Your journal is on all your devices'
						: 'Off: no entry leaves this device'
				}
				isOn={isSyncOn}
				onChange={changeSyncMode}
			/>
			{account && (
				<ListRow
					icon={ShieldCheck}
					title="Encryption"
					description={ENCRYPTION_DESCRIPTIONS[encryptionStatus]}
					onPress={() => router.navigate('/settings/encryption')}
				/>
			)}
		</RowGroup>
	);
}
