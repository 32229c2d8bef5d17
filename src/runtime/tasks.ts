import { startIdleIndexing } from '@/services/search/indexer';

import { startAccountLoading } from './account-loading';
import { startContextCompletion } from './context-completion';
import { startPhotoTasks } from './photos';
import { startPreferenceLoading } from './preference-loading';
import { startQueryInvalidation } from './query-invalidation';
import type { RuntimeTask } from './types';

/** Started in this order. */
export const RUNTIME_TASKS: readonly RuntimeTask[] = [
	startQueryInvalidation,
	startPreferenceLoading,
	startAccountLoading,
	({ journal }) => startIdleIndexing(journal),
	startContextCompletion,
	startPhotoTasks,
];
