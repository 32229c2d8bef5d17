import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';

import { useNotificationRequest } from '@/hooks/use-notification-request';
import { useAdapters } from '@/hooks/use-runtime';
import { useReminderStore } from '@/stores/reminder-store';
import { showErrorToast } from '@/stores/toast';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** A page cannot open the browser's settings, so there the link explains the way. */
function SystemSettingsLink() {
	const openSettings = useAdapters().notifications?.openSystemSettings;
	const requestNotifications = useNotificationRequest();
	const [isHelpOpen, setIsHelpOpen] = useState(false);
	return (
		<>
			<Touchable
				role="link"
				className="min-h-11 max-w-full justify-center"
				onPress={() =>
					openSettings ? openSettings().catch(showErrorToast) : setIsHelpOpen(true)
				}
			>
				<Text variant="strong" className="underline">
					Turn on in system settings
				</Text>
			</Touchable>
			<Sheet
				title="Allow notifications"
				description="Choose the icon at the start of your browser’s address bar and allow notifications for this site. Your computer’s settings must also let the browser show them."
				isOpen={isHelpOpen}
				onClose={() => setIsHelpOpen(false)}
				onClosed={requestNotifications}
			>
				<Button label="Done" onPress={() => setIsHelpOpen(false)} />
			</Sheet>
		</>
	);
}

/** Says why reminders would not appear. */
export function PermissionNotice({ hasActiveReminder }: { readonly hasActiveReminder: boolean }) {
	const { notifications } = useAdapters();
	const status = useReminderStore((state) => state.status);
	const requestNotifications = useNotificationRequest();

	if (!notifications) {
		return (
			<Notice
				icon={BellOff}
				title="This browser can’t show reminders"
				message="Use the Yestern app on your phone, or a browser on a computer."
			/>
		);
	}
	if (status === 'failed') {
		return (
			<Notice isError icon={BellOff} title="Your reminders could not be scheduled">
				<Button isCompact label="Try again" onPress={requestNotifications} />
			</Notice>
		);
	}
	if (status !== 'denied' && !(status === 'undetermined' && hasActiveReminder)) return null;
	return (
		<Notice
			icon={BellOff}
			title="Notifications are off"
			message="Reminders can’t appear until you allow them."
		>
			{status === 'undetermined' && (
				<Button isCompact label="Allow notifications" onPress={requestNotifications} />
			)}
			<SystemSettingsLink />
		</Notice>
	);
}
