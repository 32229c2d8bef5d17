import { create } from 'zustand';

import { DEFAULT_PREFERENCES, type Preferences } from '@/services/preferences';

/** A synchronous copy of the stored preferences. */
export const usePreferenceStore = create<Preferences>(() => DEFAULT_PREFERENCES);
