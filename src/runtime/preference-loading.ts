import { Uniwind } from 'uniwind';

import { loadEntryFont } from '@/platform/fonts';
import { subscribeToEvent } from '@/services/journal';
import { loadPreferences, THEME, TYPOGRAPHY } from '@/services/preferences';
import { usePreferenceStore } from '@/stores/preference-store';

import type { Runtime, StopTask } from './types';

/** Keeps the preference store, the theme and the loaded font in step with the database. */
export async function startPreferenceLoading({ journal }: Runtime): Promise<StopTask> {
	const applyPreferences = async () => {
		const preferences = await loadPreferences(journal);
		await loadEntryFont(preferences.fontFamily);
		Uniwind.setTheme(preferences.theme);
		usePreferenceStore.setState(preferences);
	};
	await applyPreferences();

	const controller = new AbortController();
	const { signal } = controller;
	subscribeToEvent(
		journal,
		'recordsChanged',
		signal,
		({ kinds }) => kinds.has(TYPOGRAPHY.kind) && applyPreferences(),
	);
	subscribeToEvent(
		journal,
		'deviceValueChanged',
		signal,
		({ key }) => key === THEME.key && applyPreferences(),
	);
	subscribeToEvent(journal, 'erased', signal, applyPreferences);
	return () => controller.abort();
}
