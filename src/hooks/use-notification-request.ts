import { useReminderStore } from '@/stores/reminder-store';
import { showErrorToast } from '@/stores/toast';

import { useAdapters } from './use-runtime';

/** Returns a function that asks for the notification permission and then schedules the reminders. */
export function useNotificationRequest(): () => void {
	const { notifications } = useAdapters();
	const refreshSchedule = useReminderStore((state) => state.refreshSchedule);
	return () => void notifications?.requestAccess().then(refreshSchedule, showErrorToast);
}
