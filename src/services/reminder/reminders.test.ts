import { expect, it, vi } from 'vitest';

import { createFakePushGateway } from '../../../dev/fake-push-gateway';
import { openTestJournal } from '../../../test/support/journal';
import { deleteReminder, listReminders, restoreReminders, saveReminder } from './reminders';
import { createReminderScheduler } from './scheduler';

function createReminder(id: string, weekdays = [1, 2, 3, 4]) {
	return { id, time: '20:00', weekdays, prompt: '', enabled: true };
}

function createNotifications() {
	return {
		getAccess: async () => 'granted' as const,
		requestAccess: vi.fn(),
		openSystemSettings: null,
		getPushToken: async () => 'token',
		replaceSchedule: vi.fn(),
		onTap: vi.fn(),
	};
}

it('refuses a reminder without a weekday or with an impossible time', async () => {
	const journal = await openTestJournal();
	await expect(saveReminder(journal, createReminder('a', []))).rejects.toThrow(
		/at least one day/,
	);
	await expect(saveReminder(journal, { ...createReminder('a'), time: '24:00' })).rejects.toThrow(
		/Choose a time/,
	);
	expect(await listReminders(journal)).toEqual([]);
});

it('refuses the 65th trigger, and restores a reminder past the limit turned off', async () => {
	const journal = await openTestJournal();
	for (let index = 0; index < 16; index += 1)
		await saveReminder(journal, createReminder(`${index}`));
	const extraReminder = createReminder('extra', [0]);
	await expect(saveReminder(journal, extraReminder)).rejects.toThrow(/room for 64/);
	await restoreReminders(journal, [extraReminder]);
	expect(await listReminders(journal)).toContainEqual({ ...extraReminder, enabled: false });
});

it('restores a backup twice without duplicates, and keeps later edits', async () => {
	const journal = await openTestJournal();
	const backup = [createReminder('a'), createReminder('b')];
	await restoreReminders(journal, backup);
	const edited = { ...createReminder('b'), time: '07:00' };
	await saveReminder(journal, edited);
	await restoreReminders(journal, backup);
	expect(await listReminders(journal)).toEqual([edited, backup[0]]);
});

it('tells the push gateway of each change once', async () => {
	const journal = await openTestJournal();
	const gateway = createFakePushGateway();
	const runScheduler = createReminderScheduler(journal, createNotifications(), gateway);
	const reminder = createReminder('a');
	await saveReminder(journal, reminder);
	await runScheduler();
	await runScheduler();
	await deleteReminder(journal, 'a');
	await runScheduler();
	await expect
		.poll(() => gateway.calls)
		.toEqual([
			{ method: 'register', token: 'token' },
			{ method: 'schedule', reminder },
			{ method: 'schedule', reminder: { ...reminder, enabled: false } },
		]);
});

it('schedules locally when the push gateway fails', async () => {
	const journal = await openTestJournal();
	const notifications = createNotifications();
	const rejectCall = () => Promise.reject(new Error('Gateway unreachable'));
	await saveReminder(journal, createReminder('a', [6, 0, 6]));
	const gateway = { register: rejectCall, schedule: rejectCall };
	await createReminderScheduler(journal, notifications, gateway)();
	expect(notifications.replaceSchedule.mock.lastCall).toMatchObject([
		[{ weekday: 0 }, { weekday: 6 }],
	]);
});
