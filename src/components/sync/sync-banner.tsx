import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';

import { type AccountState, canSync, isSignedIn, useAccountStore } from '@/stores/account-store';
import { useSyncStore } from '@/stores/sync-store';

import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { SyncProgressCard } from './sync-progress-card';

function describeNextStep(state: AccountState): string | null {
	if (!state.account || state.syncMode === 'off' || canSync(state)) return null;
	if (!isSignedIn(state)) return 'Sign in again to resume.';
	return state.encryptionStatus === 'locked'
		? 'Enter your recovery code to resume.'
		: 'Choose whether to encrypt your journal.';
}

/** The progress of a long sync, or the step that sync is waiting for. */
export function SyncBanner({ className }: { readonly className?: string }) {
	const progress = useSyncStore((state) => state.progress);
	const nextStep = useAccountStore(describeNextStep);
	if (!progress && !nextStep) return null;
	return (
		<View className={className}>
			{progress && <SyncProgressCard {...progress} />}
			{nextStep !== null && (
				<RowGroup>
					<ListRow
						icon={CloudOff}
						title="Sync is waiting"
						description={nextStep}
						onPress={() => router.navigate('/sign-in')}
					/>
				</RowGroup>
			)}
		</View>
	);
}
