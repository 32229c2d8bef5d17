import { useReminderStore } from '@/stores/reminder-store';
import { showErrorToast } from '@/stores/toast';

import { useAdapters } from './use-runtime';

/** Returns a function that asks for the notification permission and then schedules the reminders. */
export function useNotificationRequest(): () => void {
	const { notifications } = useAdapters();
	const scheduleReminders = useReminderStore((state) => state.scheduleReminders);
	return () => void notifications?.requestAccess().then(scheduleReminders, showErrorToast);
}
