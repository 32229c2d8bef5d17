import { toCelsius } from '@common/weather';

import { parseTimestamp } from '../resolve-date';
import type { ImportWarning, SourceEntry } from '../types';
import { toEntryFields } from './context-fields';
import { deriveDayOneId } from './day-one';
import {
	defineObject,
	entryText,
	optionalCount,
	optionalFlag,
	optionalNumber,
	optionalText,
	textList,
} from './lenient-values';
import { parsePropertyList } from './property-list';
import type { ReaderContext } from './reader';

const entrySchema = defineObject({
	uuid: optionalText,
	creationDate: optionalText,
	timeZone: optionalText,
	entryText,
	starred: optionalFlag,
	tags: textList,
	activity: optionalText,
	stepCount: optionalCount,
	location: defineObject({
		latitude: optionalNumber,
		longitude: optionalNumber,
		placeName: optionalText,
		locality: optionalText,
		country: optionalText,
	}),
	weather: defineObject({
		celsius: optionalNumber,
		fahrenheit: optionalNumber,
		description: optionalText,
		iconName: optionalText,
	}),
	music: defineObject({ track: optionalText, artist: optionalText }),
});

/** Classic shows a first line such as `#Our trip` as a heading; here it would start with a tag. */
function repairHeading(text: string, tags: readonly string[]): string {
	return text.replace(
		/^(#{1,6})([^\s#]+)(?= [^#\n]+(\n|$))/,
		(source, marks: string, word: string) =>
			tags.some((tag) => tag.toLowerCase() === word.toLowerCase())
				? source
				: `${marks} ${word}`,
	);
}

export function readClassicEntry(
	xml: string,
	{ file, attachments, deviceZone }: ReaderContext,
): SourceEntry {
	const entry = entrySchema.parse(parsePropertyList(xml));
	const { location, weather, music } = entry;
	const photo = entry.uuid && attachments.findFile(file, `../photos/${entry.uuid}`);
	const warnings: ImportWarning[] = [];
	const fields = toEntryFields(
		{
			starred: entry.starred,
			lat: location.latitude,
			lng: location.longitude,
			placeNames: [location.placeName, location.locality, location.country],
			tempC: weather.celsius ?? toCelsius(weather.fahrenheit ?? NaN),
			weatherDescription: weather.description,
			weatherCode: weather.iconName,
			steps: entry.stepCount,
			activity: entry.activity,
			musicTitle: music.track,
			musicArtist: music.artist,
		},
		warnings,
	);
	return {
		id: deriveDayOneId(entry.uuid),
		date: parseTimestamp(entry.creationDate, entry.timeZone, deviceZone),
		body: [repairHeading(entry.entryText, entry.tags)],
		photos: photo ? [photo] : [],
		tags: entry.tags,
		fields,
		warnings,
	};
}
