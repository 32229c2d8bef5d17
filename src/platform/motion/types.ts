import type { Activity } from '@/types/entry';

export interface StepSource {
	/** Takes Unix milliseconds and prompts if needed. Null without permission or a step counter. */
	getStepCount(startTime: number, endTime: number): Promise<number | null>;
}

export interface ActivitySource {
	/** Prompts if needed. Null without permission or a known activity; rejects on a timeout. */
	getActivity(): Promise<Activity | null>;
}
