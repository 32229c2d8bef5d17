import { describe, expect, it, vi } from 'vitest';

import { getDeviceTimeZone } from '@common/time-zone';

import actions from '../../../test/fixtures/watch/actions.json';
import replies from '../../../test/fixtures/watch/replies.json';
import { createTestImage, LISBON_EXIF } from '../../../test/support/photos';
import { createCameraRoll, openTestPhone } from '../../../test/support/watch';
import { COMPLETION_JOBS } from '../context/completion-queue';
import { getContextToggle } from '../context/context-settings';
import { getDeviceValue, setDeviceValue } from '../device-values';
import { listEntryPage } from '../entry/entry-list';
import { loadEntry, updateEntries } from '../entry/entry-store';
import { moveToTrash, purgeFromTrash } from '../entry/entry-updates';
import { eraseJournal } from '../erase-journal';

const { checkIn, dictation, quickEntry, lastPhoto } = actions;

describe('an action from the watch', () => {
	it.each([checkIn, dictation, quickEntry])('$kind keeps its time and place', async (action) => {
		const { journal, sendAction } = await openTestPhone();
		expect(await sendAction(action)).toEqual({ ...replies.saved, actionId: action.actionId });
		expect(await loadEntry(journal, action.actionId)).toMatchObject({
			text: action.text || 'Checked in.',
			tags: action.tags,
			source: 'watch',
			createdAt: action.createdAt,
			localDay: '2026-06-15',
			context: { ...action.coordinates, activity: 'walking' },
		});
		expect(await getDeviceValue(journal, COMPLETION_JOBS)).toMatchObject([
			{ entryId: action.actionId },
		]);
	});

	it('follows the context toggles, except for what the writer asked for', async () => {
		const { journal, sendAction } = await openTestPhone();
		await setDeviceValue(journal, getContextToggle('place'), false);
		await setDeviceValue(journal, getContextToggle('activity'), false);
		const contexts = [];
		for (const action of [checkIn, dictation, quickEntry]) {
			await sendAction(action);
			contexts.push((await loadEntry(journal, action.actionId)).context);
		}
		expect(contexts).toMatchObject([
			{ lat: 35.0116, activity: null },
			{ lat: null, activity: null },
			{ lat: null, activity: 'walking' },
		]);
	});

	it('is not acknowledged if the commit fails', async () => {
		const { journal, sendAction } = await openTestPhone();
		vi.spyOn(journal.database, 'write').mockRejectedValueOnce(new Error('SQLITE_FULL'));
		expect(await sendAction(dictation)).toEqual(replies.failed);
		expect(await sendAction(dictation)).toEqual(replies.saved);
	});

	it('makes one entry however often it arrives, and none after that entry is purged', async () => {
		const { journal, sendAction } = await openTestPhone();
		await Promise.all([sendAction(dictation), sendAction(dictation)]);
		await sendAction(dictation);
		expect(await listEntryPage(journal)).toHaveLength(1);
		await updateEntries(journal, [dictation.actionId], moveToTrash, purgeFromTrash);
		expect(await sendAction(dictation)).toEqual(replies.saved);
		expect(await listEntryPage(journal)).toEqual([]);
	});

	it.each(['malformed', 'newerVersion'])(
		'is rejected if %s, and blocks no other',
		async (name) => {
			const { sendAction } = await openTestPhone();
			expect(await sendAction(actions[name])).toEqual(replies[name]);
			expect(await sendAction(dictation)).toEqual(replies.saved);
		},
	);

	it('saves nothing for empty dictation or a check-in without a place', async () => {
		const { journal, sendAction } = await openTestPhone();
		expect((await sendAction({ ...dictation, text: ' \n' })).status).toBe('declined');
		expect((await sendAction({ ...checkIn, coordinates: undefined })).status).toBe('declined');
		expect(await listEntryPage(journal)).toEqual([]);
	});

	it('takes the phone’s time zone in place of an unknown one', async () => {
		const { journal, sendAction } = await openTestPhone();
		await sendAction({ ...dictation, timeZone: 'Europe/Atlantis' });
		expect(await listEntryPage(journal)).toMatchObject([{ timeZone: getDeviceTimeZone() }]);
	});
});

describe('Last photo', () => {
	it('takes the newest photo at the time of the action', async () => {
		const { journal, sendAction } = await openTestPhone(
			createCameraRoll([
				{
					takenAt: lastPhoto.createdAt - 1,
					bytes: await createTestImage({ exif: LISBON_EXIF }),
				},
				{ takenAt: lastPhoto.createdAt + 1, bytes: await createTestImage({ width: 60 }) },
			]),
		);
		await sendAction(lastPhoto);
		expect(await loadEntry(journal, lastPhoto.actionId)).toMatchObject({
			createdAt: lastPhoto.createdAt,
			photos: [{ width: 120 }],
			context: { lat: expect.closeTo(38.725) },
		});
	});

	it.each([
		['no photo', createCameraRoll([]), replies.noPhoto],
		['a refused permission', createCameraRoll([], 'denied'), replies.noPhotoAccess],
		[
			'an unsupported file',
			createCameraRoll([{ takenAt: 0, bytes: new Uint8Array(100) }]),
			{ status: 'declined', message: expect.stringContaining('not a JPEG') },
		],
	])('answers %s with a message', async (_name, cameraRoll, expectedReply) => {
		const { journal, sendAction } = await openTestPhone(cameraRoll);
		expect(await sendAction(lastPhoto)).toMatchObject(expectedReply);
		expect(await listEntryPage(journal)).toEqual([]);
	});

	it('blocks no other action while it loads, and is not saved across a sign-out', async () => {
		const cameraRoll = createCameraRoll([{ takenAt: 0, bytes: await createTestImage() }]);
		let resolveAccess;
		const access = new Promise((resolve) => (resolveAccess = resolve));
		const { journal, sendAction } = await openTestPhone({
			...cameraRoll,
			getAccess: () => access,
		});
		const photoReply = sendAction(lastPhoto);
		expect(await sendAction(dictation)).toEqual(replies.saved);
		await eraseJournal(journal);
		resolveAccess('granted');
		expect((await photoReply).status).toBe('rejected');
		expect(await listEntryPage(journal)).toEqual([]);
	});
});
