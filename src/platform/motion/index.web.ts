import type { ActivitySource, StepSource } from './types';

export const stepSource: StepSource | null = null;
export const activitySource: ActivitySource | null = null;
