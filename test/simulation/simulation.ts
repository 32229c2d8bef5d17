import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { getDeviceValue } from '@/services/device-values';
import { countPendingRecords } from '@/services/sync/sync-counts';
import { SYNC_CHECKPOINT } from '@/services/sync/sync-values';
import { acceptPlaintextRows } from '@/services/sync/unreadable-rows';
import { TRASH_RETENTION_MS } from '@common/api/limits';

import { SimulatedDevice } from './device';
import { runEncryptionAction, unlockDevice } from './encryption-actions';
import { Environment } from './environment';
import { injectFault } from './faults';
import { runWriterAction } from './writer-actions';

const STEP_COUNT = 400;
const MAX_SETTLING_ROUNDS = 8;

/** Syncs every device without faults until a whole round writes nothing. */
async function settleDevices(environment: Environment, devices: readonly SimulatedDevice[]) {
	const getLastWriteId = () => environment.server.getAccount(environment.userId).lastWriteId;
	for (let roundIndex = 0; roundIndex < MAX_SETTLING_ROUNDS; roundIndex++) {
		const lastWriteId = getLastWriteId();
		let isSettled = true;
		for (const device of devices) {
			await unlockDevice(environment, device);
			const hasSynced = await device.completeSync();
			const { unreadableRows } = await getDeviceValue(device.journal, SYNC_CHECKPOINT);
			const hasSkippedRows = Object.keys(unreadableRows).length > 0;
			if (hasSkippedRows) await acceptPlaintextRows(device.journal);
			if (!hasSynced || hasSkippedRows || (await countPendingRecords(device.journal)) > 0)
				isSettled = false;
		}
		if (isSettled && roundIndex > 0 && lastWriteId === getLastWriteId()) return;
	}
	environment.violations.push('devices never settled');
}

async function checkOutcome(environment: Environment, devices: readonly SimulatedDevice[]) {
	const { server, userId, oracle, violations } = environment;
	environment.network.isReliable = true;
	for (const device of devices) device.restartApp();
	await settleDevices(environment, devices);
	const latestTime = Math.max(environment.time, server.getAccount(userId).lastUpdatedAt);
	environment.serverClockOffsetMs = 0;
	environment.time = latestTime + TRASH_RETENTION_MS;
	server.purge();
	await settleDevices(environment, devices);

	const [entries = [], ...otherLists] = await Promise.all(
		devices.map((device) => device.listEntries()),
	);
	if (otherLists.some((list) => !isDeepStrictEqual(list, entries)))
		violations.push('devices diverged');
	violations.push(...oracle.findViolations(entries));

	const { records, key } = server.getAccount(userId);
	const dump =
		JSON.stringify([...records.values()]) + devices.map((device) => device.dumpTexts()).join();
	for (const word of oracle.listPurgedWords(entries))
		if (dump.includes(word)) violations.push(`unpurged text ${word}`);
	for (const { id, photos, deleted } of entries) {
		if (deleted) violations.push(`unpurged entry ${id}`);
		if (photos.some((photo) => !records.get(id)?.photoIds.includes(photo.id)))
			violations.push(`unreferenced photo of ${id}`);
	}
	if (
		key &&
		[...records.values()].some(
			({ keyId, payload }) => keyId !== key.keyId || payload.includes('{'),
		)
	)
		violations.push('plaintext left on the server');
}

/**
 * Three devices write and sync under faults, and a fourth joins at the end. Odd seeds turn on
 * encryption mid-run. With every fifth seed one device writes all text, so no conflict may appear.
 */
export async function runSimulation(
	seed: number,
): Promise<Pick<Environment, 'violations' | 'eventCounts'>> {
	const environment = new Environment(seed);
	const { random, network, violations, eventCounts, hasSingleWriter } = environment;
	const devices: SimulatedDevice[] = [];
	while (devices.length < 3) devices.push(await SimulatedDevice.open(environment));
	const firstEncryptionStep = seed % 2 === 1 ? random.getInteger(STEP_COUNT * 0.7) : Infinity;

	for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
		environment.time += 1 + random.getInteger(4000);
		const device = random.selectItem(devices) as SimulatedDevice;
		const advanceSync = async () => {
			await device.startSync();
			device.isCrashDue = random.getBoolean(0.04);
			network.advanceMessage();
		};
		await random.selectWeighted<() => unknown>([
			[72, advanceSync],
			[
				20,
				() =>
					runWriterAction(environment, device, !hasSingleWriter || device === devices[0]),
			],
			[6, () => injectFault(environment, device)],
			[
				stepIndex >= firstEncryptionStep ? 4 : 0,
				() => runEncryptionAction(environment, device),
			],
		])();
		await flushMicrotasks();
		device.isCrashDue = false;
	}

	devices.push(await SimulatedDevice.open(environment));
	await checkOutcome(environment, devices);
	if (hasSingleWriter && eventCounts['conflicts seen']) violations.push('false conflict');
	await Promise.all(devices.map(({ journal }) => journal.database.close()));
	return { violations, eventCounts };
}
