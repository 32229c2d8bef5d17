import HardDrive from 'lucide-react-native/icons/hard-drive';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import { useState } from 'react';

import { useAccountQuery, useReauthentication } from '@/hooks/use-account';
import { useAccountStore } from '@/stores/account-store';
import { formatBytes } from '@/utils/format-bytes';

import { Button } from '../ui/button';
import { ErrorMessage } from '../ui/error-message';
import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { PasswordForm } from './password-form';

/** Storage and password. While the server is unreachable, the device list says so. */
export function AccountDetails() {
	const serverUrl = useAccountStore((state) => state.serverUrl);
	const { data } = useAccountQuery();
	const reauthentication = useReauthentication();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	if (!data) return null;

	const { user, usedBytes, quotaBytes, isSessionFresh } = data;
	const title = user.hasPassword ? 'Change password' : 'Set a password';
	return (
		<>
			<RowGroup label="Server">
				<ListRow
					icon={HardDrive}
					title={serverUrl?.replace(/^https?:\/\//, '') ?? ''}
					description={`${formatBytes(usedBytes)} of ${formatBytes(quotaBytes)} used`}
				/>
				<ListRow
					icon={RectangleEllipsis}
					title={title}
					onPress={() => setIsSheetOpen(true)}
				/>
			</RowGroup>
			<Sheet title={title} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
				{(isSessionFresh || user.hasPassword) && (
					<PasswordForm
						needsCurrentPassword={!isSessionFresh}
						onSaved={() => setIsSheetOpen(false)}
					/>
				)}
				{!isSessionFresh && (
					<>
						<Text tone="muted" className="px-1">
							{user.hasPassword
								? 'Forgotten it? Sign'
								: 'To be sure that it’s you, sign'}{' '}
							in again with an emailed link, then come back here. Your entries stay on
							this device.
						</Text>
						<ErrorMessage error={reauthentication.error} />
						<Button
							label="Email me a link"
							variant="secondary"
							isBusy={reauthentication.isPending}
							onPress={reauthentication.mutate}
						/>
					</>
				)}
			</Sheet>
		</>
	);
}
