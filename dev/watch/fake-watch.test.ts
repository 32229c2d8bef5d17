import { randomUUID } from 'node:crypto';

import { expect, it, onTestFinished } from 'vitest';

import { setDeviceValue } from '@/services/device-values';
import { listEntryPage } from '@/services/entry/entry-list';
import { eraseJournal } from '@/services/erase-journal';
import { LOCK_SETTINGS } from '@/services/lock/lock-settings';
import { DEFAULT_TEMPLATES } from '@/services/watch/default-templates';
import { deleteTemplate } from '@/services/watch/templates';
import { startWatchLink } from '@/services/watch/watch-link';
import { ALLOWS_WATCH_TEXT } from '@/services/watch/watch-settings';

import { createTestImage } from '../../test/support/photos';
import { createCameraRoll, openTestPhone } from '../../test/support/watch';
import { createFakeLink } from './fake-link';
import { createFakeWatch, createMemoryStorage } from './fake-watch';

async function pairWatch() {
	const { journal, sources } = await openTestPhone(
		createCameraRoll([{ takenAt: 0, bytes: await createTestImage() }]),
	);
	let time = Date.UTC(2026, 5, 14);
	const link = createFakeLink(() => watch);
	const watch = createFakeWatch({
		storage: createMemoryStorage(),
		generateId: randomUUID,
		sendMessage: link.sendToPhone,
		readSensors: () => ({
			createdAt: (time += 60_000),
			timeZone: 'UTC',
			coordinates: { lat: 1, lng: 2 },
		}),
	});
	onTestFinished(
		startWatchLink(journal, { ...sources, transport: link.transport, onError: expect.fail }),
	);
	const pollState = (selectValue) =>
		expect.poll(() => selectValue(watch.store.getState()), { timeout: 20_000 });
	await pollState(({ snapshot }) => snapshot?.templates).toEqual(DEFAULT_TEMPLATES);
	return { journal, link, watch, pollState };
}

const selectTexts = ({ snapshot }) => snapshot.entries.map(({ text }) => text);

it('delivers the actions made while the phone was unreachable, and lists them in Recent', async () => {
	const { journal, link, watch, pollState } = await pairWatch();
	link.setReachability(false);
	watch.addCheckIn();
	watch.addDictation('Herons on the weir.');
	watch.addDictation('  ');
	watch.addQuickEntry(DEFAULT_TEMPLATES[0]);
	watch.addLastPhoto();
	expect(await listEntryPage(journal)).toEqual([]);
	expect(watch.store.getState().outbox).toHaveLength(4);

	link.setReachability(true);
	await pollState(selectTexts).toEqual([
		'A photo',
		'Went for a walk.',
		'Herons on the weir.',
		'Checked in.',
	]);
	await pollState(({ outbox }) => outbox).toEqual([]);
	await deleteTemplate(journal, DEFAULT_TEMPLATES[0].id);
	await pollState(({ snapshot }) => snapshot.templates).toEqual(DEFAULT_TEMPLATES.slice(1));
});

it('withdraws entry text when a passcode is set, until the writer allows it', async () => {
	const { journal, watch, pollState } = await pairWatch();
	watch.addDictation('Private');
	await pollState(selectTexts).toEqual(['Private']);
	await setDeviceValue(journal, LOCK_SETTINGS, { timeoutSec: 0, usesBiometrics: false });
	await pollState(selectTexts).toEqual([undefined]);
	await setDeviceValue(journal, ALLOWS_WATCH_TEXT, true);
	await pollState(selectTexts).toEqual(['Private']);
});

it('clears the watch at sign-out, and saves an older action only on request', async () => {
	const { journal, link, watch, pollState } = await pairWatch();
	watch.addDictation('Delivered');
	await pollState(selectTexts).toEqual(['Delivered']);
	await pollState(({ outbox }) => outbox).toEqual([]);
	link.setReachability(false);
	watch.addDictation('Undelivered');
	await eraseJournal(journal);
	link.setReachability(true);
	await pollState(selectTexts).toEqual([]);
	await pollState(({ outbox }) => outbox[0].reply?.status).toBe('rejected');
	expect(await listEntryPage(journal)).toEqual([]);

	watch.retryAction(watch.store.getState().outbox[0].action.actionId);
	await pollState(selectTexts).toEqual(['Undelivered']);
});
