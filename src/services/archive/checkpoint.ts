import { createTimeSlicer } from '@/utils/time-slice';

export interface Progress {
	readonly completedCount: number;
	readonly totalCount: number;
}

export interface TaskOptions {
	readonly onProgress?: (progress: Progress) => void;
	readonly signal?: AbortSignal;
}

export class AbortError extends Error {
	override name = 'AbortError';
}

export type Checkpoint = () => Promise<void>;

/** The result yields to the interface about once a frame, and rejects once `signal` has aborted. */
export function createCheckpoint(signal?: AbortSignal): Checkpoint {
	const yieldIfDue = createTimeSlicer();
	return async () => {
		await yieldIfDue();
		// React Native's AbortSignal has no `throwIfAborted`.
		if (signal?.aborted) throw new AbortError('signal was aborted');
	};
}
