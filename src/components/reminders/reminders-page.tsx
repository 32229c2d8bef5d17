import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useDeviceValue } from '@/hooks/use-device-value';
import { useNotificationRequest } from '@/hooks/use-notification-request';
import { useOpenJournal } from '@/hooks/use-runtime';
import { REMINDERS, saveReminder } from '@/services/reminder/reminders';
import { showErrorToast } from '@/stores/toast';
import type { Reminder } from '@/types/reminder';

import { Page } from '../layout/page';
import { IconButton } from '../ui/icon-button';
import { RowGroup } from '../ui/row-group';
import { LoadingView, StatusView } from '../ui/status-view';
import { PermissionNotice } from './permission-notice';
import { ReminderRow } from './reminder-row';
import { ReminderSheet } from './reminder-sheet';
import { ORDERED_WEEKDAYS } from './weekdays';

const NEW_REMINDER = { time: '20:00', weekdays: ORDERED_WEEKDAYS, prompt: '', enabled: true };
const BROWSER_NOTE =
	process.env.EXPO_OS === 'web'
		? 'In a browser, reminders appear only while Yestern is open in a tab.'
		: undefined;

export function RemindersPage() {
	const journal = useOpenJournal();
	const [reminders] = useDeviceValue(REMINDERS);
	const [editedReminder, setEditedReminder] = useState<Reminder | null>(null);
	const requestNotifications = useNotificationRequest();
	const storeReminder = async (reminder: Reminder) => {
		await saveReminder(journal, reminder);
		if (reminder.enabled) requestNotifications();
	};

	const renderRow = (reminder: Reminder) => (
		<ReminderRow
			key={reminder.id}
			reminder={reminder}
			onEdit={() => setEditedReminder(reminder)}
			onSwitch={(enabled) => storeReminder({ ...reminder, enabled }).catch(showErrorToast)}
		/>
	);
	return (
		<Page
			title="Reminders"
			subtitle={BROWSER_NOTE}
			floatingButtons={
				<IconButton
					variant="primary"
					icon={Plus}
					label="Add reminder"
					onPress={() => setEditedReminder({ ...NEW_REMINDER, id: journal.generateId() })}
				/>
			}
		>
			<PermissionNotice hasActiveReminder={!!reminders?.some(({ enabled }) => enabled)} />
			{!reminders && <LoadingView />}
			{reminders?.length === 0 && (
				<StatusView
					icon={Bell}
					message="No reminders yet — tap + to choose a time to write."
				/>
			)}
			{!!reminders?.length && <RowGroup>{reminders.map(renderRow)}</RowGroup>}
			{editedReminder && (
				<ReminderSheet
					reminder={editedReminder}
					isNew={!reminders?.some(({ id }) => id === editedReminder.id)}
					onSave={storeReminder}
					onResume={setEditedReminder}
					onClosed={() => setEditedReminder(null)}
				/>
			)}
		</Page>
	);
}
