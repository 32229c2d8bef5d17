import type { LocationSource } from '@/platform/location/types';
import type { Coordinates } from '@/types/geography';

import type { ApiClient } from '../api/api-client';
import { getDeviceValue } from '../device-values';
import type { EntryFields } from '../entry/entry-fields';
import { updateEntries } from '../entry/entry-store';
import { readEntryContent } from '../entry/read-entry';
import type { Journal } from '../journal';
import { loadRecord } from '../record/record-store';
import { getContextToggle } from './context-settings';
import { fillDerivedItem, isItemMissing } from './context-updates';
import type { Gazetteer } from './gazetteer';
import { fetchTypicalWeather } from './weather';

export interface CompletionSources {
	readonly apiClient: ApiClient;
	readonly locationSource: Pick<LocationSource, 'getPlaceName'>;
	loadGazetteer(): Promise<Gazetteer>;
}

async function findPlace(
	journal: Journal,
	sources: CompletionSources,
	coordinates: Coordinates,
): Promise<EntryFields['place']> {
	// The system's geocoder is a network service, so it is not asked while the toggle is off.
	const canUseGeocoder = await getDeviceValue(journal, getContextToggle('place'));
	const [systemName, gazetteer] = await Promise.all([
		canUseGeocoder ? sources.locationSource.getPlaceName(coordinates) : null,
		sources.loadGazetteer(),
	]);
	const town = gazetteer.findNearestTown(coordinates);
	const placeName = systemName ?? town?.name;
	return placeName ? { placeName, placeId: town?.placeId ?? null } : null;
}

/**
 * Fills in the missing place name of an entry with coordinates, and its missing weather while it is
 * still dated `localDay`. Resolves to false if a lookup failed and should be retried.
 */
export async function completeEntryContext(
	journal: Journal,
	sources: CompletionSources,
	{ entryId, localDay }: { readonly entryId: string; readonly localDay: string },
): Promise<boolean> {
	const state = (await loadRecord(journal, entryId))?.state;
	if (!state) return true;
	const content = readEntryContent(state);
	const { lat, lng } = content.context;
	if (lat === null || lng === null || content.deleted) return true;

	const completePlace = async () => {
		if (!isItemMissing(state, 'place')) return;
		const place = await findPlace(journal, sources, { lat, lng });
		if (place) await updateEntries(journal, [entryId], fillDerivedItem(state, 'place', place));
	};
	const completeWeather = async () => {
		if (!isItemMissing(state, 'weather') || content.localDay !== localDay) return;
		if (!(await getDeviceValue(journal, getContextToggle('weather')))) return;
		const weather = await fetchTypicalWeather(sources.apiClient, { lat, lng }, content);
		if (weather)
			await updateEntries(journal, [entryId], fillDerivedItem(state, 'weather', weather));
	};
	const results = await Promise.allSettled([completePlace(), completeWeather()]);
	return results.every(({ status }) => status === 'fulfilled');
}
