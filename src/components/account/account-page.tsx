import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { navigateToEntry } from '@/hooks/use-entry-navigation';
import { useConflicts } from '@/hooks/use-sync-state';
import { isSignedIn, useAccountStore } from '@/stores/account-store';
import { formatInstant } from '@/utils/format-date';

import { Page } from '../layout/page';
import { SyncStatusGroup } from '../sync/sync-status-group';
import { UnreadableNotices } from '../sync/unreadable-notices';
import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { AccountDetails } from './account-details';
import { DeleteAccountSheet } from './delete-account-sheet';
import { DeviceList } from './device-list';
import { SignOutSheet } from './sign-out-sheet';

function ConflictList() {
	const conflicts = useConflicts();
	if (conflicts.length === 0) return null;
	return (
		<RowGroup label="Changed on two devices">
			{conflicts.map(({ id, createdAt, timeZone, preview }) => (
				<ListRow
					key={id}
					icon={Split}
					title={formatInstant(createdAt, 'dateTime', timeZone)}
					description={preview.replace(/^(.{60}).+/u, '$1…')}
					onPress={() => navigateToEntry(id)}
				/>
			))}
		</RowGroup>
	);
}

export function AccountPage() {
	const account = useAccountStore((state) => state.account);
	const hasSession = useAccountStore(isSignedIn);
	const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
	const closeSheet = () => setOpenSheet(null);
	return (
		<Page title="Account" subtitle={account?.email ?? 'Your journal is only on this device.'}>
			<UnreadableNotices />
			{account ? (
				<SyncStatusGroup />
			) : (
				<RowGroup>
					<ListRow
						icon={LogIn}
						title="Sign in"
						description="Your entries join the account and reach your other devices."
						onPress={() => router.navigate('/sign-in')}
					/>
				</RowGroup>
			)}
			<ConflictList />
			{hasSession && <AccountDetails />}
			{hasSession && <DeviceList />}
			<RowGroup>
				<ListRow
					icon={LogOut}
					title={hasSession ? 'Sign out' : 'Erase this journal'}
					isDestructive={!hasSession}
					onPress={() => setOpenSheet('signOut')}
				/>
				{hasSession && (
					<ListRow
						icon={Trash}
						title="Delete account"
						isDestructive
						onPress={() => setOpenSheet('delete')}
					/>
				)}
			</RowGroup>
			<SignOutSheet isOpen={openSheet === 'signOut'} onClose={closeSheet} />
			<DeleteAccountSheet isOpen={openSheet === 'delete'} onClose={closeSheet} />
		</Page>
	);
}
