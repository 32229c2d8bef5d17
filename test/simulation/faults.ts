import { purgeExpiredTrash } from '@/services/entry/trash-purge';
import { eraseJournal } from '@/services/erase-journal';
import { countPendingRecords } from '@/services/sync/sync-counts';
import { DAY_MS } from '@common/time-zone';

import type { SimulatedDevice } from './device';
import type { Environment } from './environment';

const CLOCK_ERRORS_MS = [5000, 600_000, DAY_MS, 400 * DAY_MS];

/** Signs out after a sync that leaves nothing to warn about, and signs in again. */
async function eraseDevice(environment: Environment, device: SimulatedDevice) {
	device.restartApp();
	const hasSynced = await environment.runWithoutFaults(() => device.completeSync());
	if (!hasSynced || (await countPendingRecords(device.journal)) > 0) return;
	await eraseJournal(device.journal);
	device.secrets.clear();
	device.hasSeenEncryption = false;
	// An older backup would lack text that now exists only on the server.
	environment.backups = [environment.server.createSnapshot()];
	environment.countEvent('sign-outs');
}

export async function injectFault(environment: Environment, device: SimulatedDevice) {
	const { random, server, network, countEvent } = environment;
	const getClockError = () => {
		const limit = random.selectItem(CLOCK_ERRORS_MS) ?? 0;
		return random.getInteger(2 * limit) - limit;
	};
	const changeConnection = () => {
		device.isOnline = random.getBoolean(0.7);
		device.stopSync();
	};
	const restartApp = () => {
		countEvent('restarts');
		device.restartApp();
	};
	const runPurge = async () => {
		countEvent('purges');
		environment.time += 31 * DAY_MS;
		server.purge();
		await purgeExpiredTrash(device.journal);
	};
	const restoreServer = () => {
		countEvent('server restores');
		server.restoreSnapshot(random.selectItem(environment.backups) ?? new Map());
	};
	await random.selectWeighted<() => unknown>([
		[24, changeConnection],
		[16, () => network.deliverDelayedMessage()],
		[10, restartApp],
		[10, () => (device.clockOffsetMs = getClockError())],
		[4, () => (environment.serverClockOffsetMs = getClockError())],
		[8, runPurge],
		[10, () => environment.backups.push(server.createSnapshot())],
		[5, restoreServer],
		[2, () => eraseDevice(environment, device)],
	])();
}
