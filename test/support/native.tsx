import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { requireContext } from 'expo-router/internal/testing';

import { AdaptersContext } from '@/hooks/use-runtime';
import { deviceAdapters } from '@/platform/adapters';
import type { Adapters } from '@/platform/adapters/types';
import { HAS_LAUNCHED } from '@/services/account/account-values';
import { setDeviceValue } from '@/services/device-values';
import type { Journal } from '@/services/journal';

import { openTestJournal } from './journal';
import { createMemorySecretStore } from './memory-secret-store';
import { openNodeConnection } from './node-sqlite';

interface NativeAppOptions {
	readonly url?: string;
	readonly adapters?: Partial<Adapters>;
	readonly populate?: (journal: Journal) => Promise<unknown>;
}

/** Renders the whole app on real SQLite. The returned journal reads the app's database. */
export async function renderNativeApp({
	url = '/',
	adapters,
	populate,
}: NativeAppOptions = {}): Promise<Journal> {
	const connection = openNodeConnection();
	const journal = await openTestJournal({ connection });
	await setDeviceValue(journal, HAS_LAUNCHED, true);
	await populate?.(journal);
	const testAdapters: Adapters = {
		...deviceAdapters,
		generateId: randomUUID,
		network: { isOnline: async () => false, onOnlineChange: () => () => undefined },
		notifications: null,
		secretStore: createMemorySecretStore(),
		sqliteDriver: {
			openConnection: async () => ({ ...connection, close: async () => undefined }),
		},
		...adapters,
	};
	render(
		<AdaptersContext value={testAdapters}>
			<ExpoRoot
				context={requireContext(path.join(__dirname, '../../src/app'))}
				location={url}
			/>
		</AdaptersContext>,
	);
	return journal;
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
	fireEvent.press(await screen.findByRole(role, { name }));
}
