import { z } from 'zod';

import { UserError } from '@/errors/user-error';
import { type Reminder, reminderSchema } from '@/types/reminder';

import { defineDeviceValue, getDeviceValue, writeDeviceValue } from '../device-values';
import type { Journal } from '../journal';

/** iOS drops further requests silently. One limit everywhere lets a backup restore anywhere. */
const MAX_TRIGGER_COUNT = 64;

export const REMINDERS = defineDeviceValue('reminders', z.array(reminderSchema), []);

/** One item for each trigger that `reminder` needs. Null is a daily trigger. */
export function listTriggerWeekdays({ enabled, weekdays }: Reminder): readonly (number | null)[] {
	if (!enabled) return [];
	return weekdays.length === 7 ? [null] : weekdays;
}

function exceedsTriggerLimit(reminders: readonly Reminder[]): boolean {
	return reminders.flatMap(listTriggerWeekdays).length > MAX_TRIGGER_COUNT;
}

/** Ordered by time of day. This is also what a backup holds. */
export function listReminders(journal: Journal): Promise<Reminder[]> {
	return getDeviceValue(journal, REMINDERS);
}

function updateReminders(journal: Journal, update: (stored: Reminder[]) => Reminder[]) {
	return journal.database.write(async (transaction) => {
		const reminders = update([...(await listReminders(journal))]).sort((left, right) =>
			left.time + left.id < right.time + right.id ? -1 : 1,
		);
		writeDeviceValue(journal, transaction, REMINDERS, reminders);
	});
}

/** Adds `reminder`, or replaces the one with its id. */
export function saveReminder(journal: Journal, reminder: Reminder): Promise<void> {
	return updateReminders(journal, (stored) => {
		const reminders = stored.filter(({ id }) => id !== reminder.id);
		reminders.push(reminderSchema.parse(reminder));
		if (exceedsTriggerLimit(reminders)) {
			throw new UserError(
				`There is room for ${MAX_TRIGGER_COUNT} scheduled notifications. Each chosen day takes one, and a reminder for every day takes only one. Turn a reminder off or choose fewer days.`,
			);
		}
		return reminders;
	});
}

export function deleteReminder(journal: Journal, reminderId: string): Promise<void> {
	return updateReminders(journal, (stored) => stored.filter(({ id }) => id !== reminderId));
}

/** Adds those of `backupReminders` that the device lacks. One past the limit is added turned off. */
export function restoreReminders(
	journal: Journal,
	backupReminders: readonly Reminder[],
): Promise<void> {
	return updateReminders(journal, (reminders) => {
		for (const reminder of REMINDERS.schema.parse(backupReminders)) {
			if (reminders.some(({ id }) => id === reminder.id)) continue;
			const enabled = reminder.enabled && !exceedsTriggerLimit([...reminders, reminder]);
			reminders.push({ ...reminder, enabled });
		}
		return reminders;
	});
}
