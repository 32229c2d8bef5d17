import { throttle } from 'es-toolkit/function/throttle';

import { describeError, UserError } from '@/errors/user-error';
import { startDraftRecovery } from '@/services/entry/draft-recovery';
import { showErrorToast } from '@/stores/toast';

import type { Runtime, StopTask } from './types';

const WARNING_INTERVAL_MS = 30_000;

function showWarning(error: unknown): void {
	const cause = describeError(error, 'Yestern keeps trying.');
	showErrorToast(new UserError(`Your last text is not saved yet. ${cause}`));
}

/** Recovers the text that a page unload left. The journal opens even if it cannot be stored yet. */
export function startDraftTask({ journal, adapters }: Runtime): Promise<StopTask> {
	const onFailure = throttle(showWarning, WARNING_INTERVAL_MS, { edges: ['leading'] });
	return startDraftRecovery(journal, adapters.draftStore, onFailure);
}
