import { randomUUID } from 'node:crypto';
import path from 'node:path';

import {
	fireEvent,
	isHiddenFromAccessibility,
	render,
	screen,
} from '@testing-library/react-native';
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

/** Text fields need a name; pressables, which receive `onClick` from Pressability, also a role. */
function expectAccessibleControls(): void {
	const controls = screen.UNSAFE_root.findAll(
		({ type, props }) => typeof type === 'string' && (props.onClick ?? props.onChangeText),
	).filter((control) => !isHiddenFromAccessibility(control));
	for (const control of controls) {
		const { onClick, role, accessibilityRole } = control.props;
		expect(control).toHaveAccessibleName();
		if (onClick) expect(role ?? accessibilityRole).toBeDefined();
	}
}

/** Also checks that every control on the screen has a role and a name. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
	const control = await screen.findByRole(role, { name });
	expectAccessibleControls();
	fireEvent.press(control);
}
