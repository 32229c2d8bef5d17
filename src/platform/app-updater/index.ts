import type { AppUpdater } from './types';

/** The app stores install and update the phone app. */
export const appUpdater: AppUpdater | null = null;
