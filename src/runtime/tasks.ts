import { startIdleIndexing } from '@/services/search/indexer';
import { startCompaction } from '@/services/trash/compaction';

import { startAccountLoading } from './account-loading';
import { startAppUpdates } from './app-updates';
import { startContextCompletion } from './context-completion';
import { startDraftTask } from './draft-task';
import { startExportCleanup } from './export/export-job';
import { startLocking } from './locking';
import { startPhotoTasks } from './photos';
import { startPreferenceLoading } from './preference-loading';
import { startQueryInvalidation } from './query-invalidation';
import { startReminderScheduling } from './reminder-scheduling';
import { startSharingTask } from './sharing-task';
import { startSyncTask } from './sync-task';
import type { RuntimeTask } from './types';
import { startWatchTask } from './watch-task';

/** Started in this order. */
export const RUNTIME_TASKS: readonly RuntimeTask[] = [
	startDraftTask,
	startQueryInvalidation,
	startPreferenceLoading,
	startLocking,
	startReminderScheduling,
	startAccountLoading,
	startSyncTask,
	({ journal }) => startIdleIndexing(journal),
	({ journal }) => startCompaction(journal),
	startAppUpdates,
	startContextCompletion,
	startSharingTask,
	startPhotoTasks,
	startWatchTask,
	startExportCleanup,
];
