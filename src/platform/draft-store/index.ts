import type { DraftStore } from './types';

/** Phones have no unload: a backgrounded app keeps running long enough to save to SQLite. */
export const draftStore: DraftStore | null = null;
