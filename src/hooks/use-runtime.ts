import { createContext, use } from 'react';

import type { Adapters } from '@/platform/adapters/types';
import type { Runtime } from '@/runtime/types';
import type { Journal } from '@/services/journal';

export const AdaptersContext = createContext<Adapters | null>(null);
export const RuntimeContext = createContext<Runtime | null>(null);

export function useAdapters(): Adapters {
	const adapters = use(AdaptersContext);
	if (!adapters) throw new Error('useAdapters was called outside AdaptersContext');
	return adapters;
}

export function useRuntime(): Runtime {
	const runtime = use(RuntimeContext);
	if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
	return runtime;
}

export function useOpenJournal(): Journal {
	return useRuntime().journal;
}
