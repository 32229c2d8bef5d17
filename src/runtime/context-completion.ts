import { startCompletionQueue } from '@/services/context/completion-queue';
import { apiClient } from '@/stores/account-store';

import { loadGazetteer } from './gazetteer-loading';
import type { Runtime, StopTask } from './types';

export function startContextCompletion({ journal, adapters }: Runtime): StopTask {
	return startCompletionQueue(journal, { ...adapters, apiClient, loadGazetteer });
}
