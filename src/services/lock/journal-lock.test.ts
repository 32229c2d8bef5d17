import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { openTestJournal } from '../../../test/support/journal';
import { createMemorySecretStore } from '../../../test/support/memory-secret-store';
import { eraseJournal } from '../erase-journal';
import { type JournalLock, loadJournalLock } from './journal-lock';
import type { LockSettings } from './lock-settings';
import { createVisibilityHandler } from './lock-timeout';

const HOUR_MS = 3_600_000;

async function createDevice(secrets = new Map<string, string>()) {
	const journal = await openTestJournal({ getTime: () => Date.now() });
	const secretStore = createMemorySecretStore(secrets);
	const biometrics = { getKind: async () => null, authenticateUser: vi.fn(async () => false) };
	const launchApp = () => loadJournalLock(journal, { secretStore, biometrics }, () => undefined);
	return { journal, secrets, secretStore, biometrics, launchApp };
}

async function createLockedDevice(settings: Partial<LockSettings> = {}) {
	const device = await createDevice();
	const firstLock = await device.launchApp();
	await firstLock.setPasscode('1234');
	await firstLock.saveSettings({ timeoutSec: 60, usesBiometrics: false, ...settings });
	const lock = await device.launchApp();
	return { ...device, lock, setVisibility: createVisibilityHandler(device.journal, lock) };
}

function submitWrongCodes(lock: JournalLock, attemptCount: number) {
	return Promise.all(Array.from({ length: attemptCount }, () => lock.submitPasscode('0000')));
}

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date', 'performance'] }));
afterEach(() => void vi.useRealTimers());

describe('passcode', () => {
	it('is stored only as a salted hash, and only the right one unlocks', async () => {
		const [first, second] = [await createLockedDevice(), await createLockedDevice()];
		const [firstHash, secondHash] = [first, second].map(({ secrets }) =>
			JSON.parse([...secrets.values()].join()),
		);
		expect(Object.keys(firstHash)).toEqual(['version', 'salt', 'hash']);
		expect(firstHash.hash).not.toBe(secondHash.hash);
		await first.lock.submitPasscode('1235');
		expect(first.lock.getState().isLocked).toBe(true);
		await first.lock.submitPasscode('1234');
		expect(first.lock.getState().isLocked).toBe(false);
	});

	it.each([
		['unreadable', () => Promise.reject(new Error('Keystore failure'))],
		['missing', async () => null],
		['from a newer version', async () => '{"version":2,"salt":"","hash":""}'],
	])('leaves the journal locked if the hash is %s', async (_name, getSecret) => {
		const { secretStore, launchApp } = await createLockedDevice();
		secretStore.getSecret = getSecret;
		const lock = await launchApp();
		await expect(lock.submitPasscode('1234')).rejects.toThrow(/secure storage/);
		expect(lock.getState().isLocked).toBe(true);
	});

	it('ignores a keychain entry that outlived its database', async () => {
		const reinstalled = await createDevice((await createLockedDevice()).secrets);
		expect((await reinstalled.launchApp()).getState()).toEqual({
			isLocked: false,
			settings: null,
		});
	});

	it('stays off if the hash cannot be stored', async () => {
		const { secretStore, launchApp } = await createDevice();
		secretStore.setSecret = () => Promise.reject(new Error('Keystore failure'));
		await expect((await launchApp()).setPasscode('1234')).rejects.toThrow();
		expect((await launchApp()).getState().isLocked).toBe(false);
	});

	it('is cleared with the journal', async () => {
		const { journal, lock, secrets } = await createLockedDevice();
		await submitWrongCodes(lock, 5);
		await eraseJournal(journal);
		expect(lock.getState()).toEqual({ isLocked: false, settings: null });
		expect([secrets.size, lock.getLockoutMs()]).toEqual([0, 0]);
	});
});

describe('lockout', () => {
	it('refuses the right code and biometrics for 30 s, across restarts', async () => {
		const { lock, launchApp, biometrics } = await createLockedDevice({ usesBiometrics: true });
		await submitWrongCodes(lock, 4);
		expect(lock.getLockoutMs()).toBe(0);
		await submitWrongCodes(await launchApp(), 1);
		vi.advanceTimersByTime(29_999);
		const restarted = await launchApp();
		expect(await restarted.submitPasscode('1234')).toBe(false);
		await restarted.requestBiometricUnlock();
		expect(biometrics.authenticateUser).not.toHaveBeenCalled();
		vi.advanceTimersByTime(1);
		expect(await restarted.submitPasscode('1234')).toBe(true);
	});

	it('is neither ended by a clock set forward nor prolonged by one set back', async () => {
		const { lock, launchApp } = await createLockedDevice();
		await submitWrongCodes(lock, 5);
		vi.setSystemTime(Date.now() + HOUR_MS);
		expect(lock.getLockoutMs()).toBe(30_000);
		vi.setSystemTime(Date.now() - 48 * HOUR_MS);
		expect((await launchApp()).getLockoutMs()).toBe(30_000);
	});

	it('holds, and then admits the right code, when nothing can be written', async () => {
		const { journal, lock } = await createLockedDevice();
		await journal.database.orm.run('pragma query_only = on');
		await submitWrongCodes(lock, 5);
		expect(await lock.submitPasscode('1234')).toBe(false);
		vi.advanceTimersByTime(30_000);
		expect(await lock.submitPasscode('1234')).toBe(true);
	});
});

describe('timeout', () => {
	it.each([
		[0, 'hidden', 0, 0, true],
		[60, 'hidden', 59, 0, false],
		[60, 'hidden', 60, 0, true],
		[900, 'hidden', 899, 0, false],
		[900, 'hidden', 1, 900, true],
		[300, 'hidden', 1, -3600, true],
		[300, 'hidden', 400, -399, true],
		[0, 'behindDialog', 60, 0, false],
		[0, 'behindDialog', 120, 0, true],
	] as const)(
		'of %i s, %s for %i s, clock moved by %i s: locks is %s',
		async (timeoutSec, visibility, elapsedSec, clockShiftSec, expected) => {
			const { lock, setVisibility } = await createLockedDevice({ timeoutSec });
			await lock.submitPasscode('1234');
			setVisibility(visibility);
			vi.advanceTimersByTime(elapsedSec * 1000);
			vi.setSystemTime(Date.now() + clockShiftSec * 1000);
			setVisibility('visible');
			expect(lock.getState().isLocked).toBe(expected);
		},
	);

	it('asks for biometrics on return, but not on return from that prompt', async () => {
		const { biometrics, setVisibility } = await createLockedDevice({ usesBiometrics: true });
		(['hidden', 'visible', 'behindDialog', 'visible'] as const).forEach(setVisibility);
		expect(biometrics.authenticateUser).toHaveBeenCalledTimes(1);
	});
});
