import pLimit from 'p-limit';

import type { Biometrics } from '@/platform/biometrics/types';
import type { SecretStore } from '@/platform/secret-store/types';

import { getDeviceValue, setDeviceValue } from '../device-values';
import type { Journal } from '../journal';
import { loadAttemptLimiter } from './attempt-limiter';
import { LOCK_SETTINGS, type LockSettings } from './lock-settings';
import { deletePasscode, loadPasscodeVerifier, storePasscode } from './passcode';

export interface LockState {
	readonly isLocked: boolean;
	/** Null while no passcode is set. */
	readonly settings: LockSettings | null;
}

export interface JournalLock {
	getState(): LockState;
	/** The time left of a lockout, or 0. */
	getLockoutMs(): number;
	/** Does nothing without a passcode. */
	lockNow(): void;
	/** Unlocks if `passcode` is right. False for a wrong one, and for any during a lockout. */
	submitPasscode(passcode: string): Promise<boolean>;
	/** Shows the biometric prompt if the journal is locked and biometrics are turned on. */
	requestBiometricUnlock(): Promise<void>;
	setPasscode(passcode: string): Promise<void>;
	removePasscode(): Promise<void>;
	saveSettings(settings: LockSettings): Promise<void>;
}

interface LockAdapters {
	readonly biometrics: Biometrics | null;
	readonly secretStore: SecretStore;
}

/** Starts locked if a passcode is set. */
export async function loadJournalLock(
	journal: Journal,
	{ biometrics, secretStore }: LockAdapters,
	onStateChange: (state: LockState) => void,
): Promise<JournalLock> {
	const [storedSettings, limiter] = await Promise.all([
		getDeviceValue(journal, LOCK_SETTINGS),
		loadAttemptLimiter(journal),
	]);
	const runExclusively = pLimit(1);
	let state: LockState = { settings: storedSettings, isLocked: storedSettings !== null };

	function updateState(changes: Partial<LockState>): void {
		state = { ...state, ...changes };
		onStateChange(state);
	}

	function grantAccess(): void {
		void limiter.resetAttempts();
		updateState({ isLocked: false });
	}

	async function saveSettings(settings: LockSettings | null): Promise<void> {
		await setDeviceValue(journal, LOCK_SETTINGS, settings);
		updateState({ settings });
	}

	async function clearLock(): Promise<void> {
		updateState({ settings: null });
		grantAccess();
		// A hash that cannot be deleted is ignored, and the next passcode replaces it.
		await Promise.allSettled([deletePasscode(secretStore)]);
	}
	journal.events.on('erased', clearLock);

	return {
		saveSettings,
		getState: () => state,
		getLockoutMs: limiter.getLockoutMs,
		lockNow: () => updateState({ isLocked: state.settings !== null }),
		submitPasscode: (passcode) =>
			runExclusively(async () => {
				if (limiter.getLockoutMs() > 0) return false;
				const verifyPasscode = await loadPasscodeVerifier(secretStore);
				const isCorrect = await verifyPasscode(passcode);
				if (isCorrect) grantAccess();
				else await limiter.recordFailure();
				return isCorrect;
			}),
		async requestBiometricUnlock() {
			const isOffered = state.isLocked && state.settings?.usesBiometrics;
			if (!isOffered || limiter.getLockoutMs() > 0) return;
			// A sensor error leaves the keypad, like a failed check.
			if (await biometrics?.authenticateUser().catch(() => false)) grantAccess();
		},
		async setPasscode(passcode) {
			await storePasscode(secretStore, passcode, journal.generateId());
			if (!state.settings) await saveSettings({ timeoutSec: 60, usesBiometrics: false });
		},
		async removePasscode() {
			await saveSettings(null);
			await clearLock();
		},
	};
}
