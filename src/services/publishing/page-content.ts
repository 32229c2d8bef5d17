import { pick } from 'es-toolkit/object/pick';

import type { Entry } from '@/types/entry';
import type { Publication } from '@common/api/publishing';

import { deriveId } from '../import/derive-id';

export type PageOptions = Pick<Publication, 'hasPlace' | 'hasWeather'>;
export type PageContent = ReturnType<typeof selectPageContent>;

/** The only parts of `entry` that a page holds. The preview and the upload both use this. */
export function selectPageContent(
	{ text, createdAt, timeZone, context, photos }: Entry,
	{ hasPlace, hasWeather }: PageOptions,
) {
	const isWeatherKnown = context.tempC !== null || context.weatherCode !== null;
	return {
		text,
		createdAt,
		timeZone,
		placeName: hasPlace ? context.placeName : null,
		weather:
			hasWeather && isWeatherKnown
				? pick(context, ['tempC', 'weatherCode', 'weatherSource'])
				: null,
		photoIds: photos.map(({ id }) => id),
	};
}

export function computeFingerprint(content: PageContent): string {
	return deriveId('page', JSON.stringify(content));
}

export function isPageOutdated(entry: Entry, page: Publication): boolean {
	return computeFingerprint(selectPageContent(entry, page)) !== page.fingerprint;
}
