import { QueryClient } from '@tanstack/react-query';

import { openDatabase } from '@/db/database';
import { MIGRATIONS } from '@/db/migrations';
import type { Adapters } from '@/platform/adapters/types';
import { createJournal } from '@/services/journal';

import { openPhotoLibrary } from './photos';
import { RUNTIME_TASKS } from './tasks';
import type { Runtime, StopTask } from './types';

export interface OpenedRuntime {
	readonly runtime: Runtime;
	close(): Promise<void>;
}

export async function openRuntime(
	adapters: Adapters,
	onTakeover: () => void,
): Promise<OpenedRuntime> {
	const database = await openDatabase(
		await adapters.sqliteDriver.openConnection(onTakeover),
		MIGRATIONS,
	);
	const journal = createJournal(database, {
		getTime: () => Date.now(),
		generateId: adapters.generateId,
	});
	const queryClient = new QueryClient({
		defaultOptions: {
			// Queries read SQLite: they work offline, and stay fresh until a change invalidates them.
			queries: { networkMode: 'always', staleTime: Infinity, retry: false },
			mutations: { networkMode: 'always' },
		},
	});
	const photoLibrary = openPhotoLibrary(adapters, journal);
	const runtime = { adapters, journal, photoLibrary, queryClient };
	const stopFunctions: StopTask[] = [];
	const close = async () => {
		for (const stopTask of stopFunctions) stopTask();
		await database.close();
		queryClient.clear();
	};

	try {
		for (const startTask of RUNTIME_TASKS) stopFunctions.push(await startTask(runtime));
	} catch (error) {
		await close();
		throw error;
	}
	return { runtime, close };
}
