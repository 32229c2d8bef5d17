import type { QueryClient } from '@tanstack/react-query';

import type { Adapters } from '@/platform/adapters/types';
import type { Journal } from '@/services/journal';
import type { PhotoLibrary } from '@/services/photo/photo-library';

/** Everything that exists while this process holds the database. */
export interface Runtime {
	readonly adapters: Adapters;
	readonly journal: Journal;
	readonly photoLibrary: PhotoLibrary;
	readonly queryClient: QueryClient;
}

export type StopTask = () => void;

/** Runs while the journal is open. The first screen waits for a returned promise. */
export type RuntimeTask = (runtime: Runtime) => StopTask | Promise<StopTask>;
