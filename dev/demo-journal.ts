import type { NewEntry } from '@/services/entry/entry-store';
import { addLocalDays, fromLocalDateTime, toLocalDay } from '@common/time-zone';

import { DEMO_TEXTS } from './demo-texts';
import { PLACES } from './places';

/** The demo journal, dated back from `now`. Its ids are fixed, so loading it twice adds nothing. */
export function createDemoEntries(now: number): NewEntry[] {
	return DEMO_TEXTS.map(([daysAgo, time, placeName, text, starred], index) => {
		const { lat, lng, timeZone } = PLACES[placeName];
		const localDay = addLocalDays(toLocalDay(now, timeZone), -daysAgo);
		return {
			id: `de300000-0000-4000-8000-${String(index).padStart(12, '0')}`,
			text,
			starred,
			date: {
				createdAt: Math.min(now, fromLocalDateTime(`${localDay}T${time}`, timeZone)),
				timeZone,
			},
			coordinates: { lat: lat + (index % 5) * 0.003, lng: lng - (index % 3) * 0.005 },
			place: { placeName, placeId: null },
			weather: {
				tempC: placeName === 'Montréal' ? -17 : 6 + ((index * 5) % 12),
				weatherCode:
					/rain/i.test(text) && placeName === 'Kyoto'
						? 'rain'
						: index % 3
							? 'cloudy'
							: 'clear',
				weatherSource: 'imported',
			},
			steps: 1200 + ((index * 2711) % 11_000),
		};
	});
}
