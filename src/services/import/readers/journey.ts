import { once } from 'es-toolkit/function/once';
import { sum } from 'es-toolkit/math/sum';
import { NodeHtmlMarkdown } from 'node-html-markdown';

import { deriveId } from '../derive-id';
import { ImportError } from '../import-error';
import { parseTimestamp } from '../resolve-date';
import type { ImportWarning, SourceEntry } from '../types';
import { toEntryFields } from './context-fields';
import { mapProseAndCode, removeRedundantEscapes } from './escapes';
import {
	defineObject,
	entryText,
	optionalFlag,
	optionalNumber,
	optionalText,
	textList,
} from './lenient-values';
import { findPhoto, type ReaderContext } from './reader';

/** The HTML parser's time grows faster than linearly with their number. */
const MAX_UNCLOSED_TAGS = 500;

const entrySchema = defineObject({
	id: optionalText,
	dateJournal: optionalText,
	dateModified: optionalNumber,
	timeZone: optionalText,
	type: optionalText,
	text: entryText,
	favourite: optionalFlag,
	sentiment: optionalNumber,
	tags: textList,
	photos: textList,
	lat: optionalNumber,
	lon: optionalNumber,
	address: optionalText,
	musicTitle: optionalText,
	musicArtist: optionalText,
	weather: defineObject({
		degreeC: optionalNumber,
		description: optionalText,
		place: optionalText,
	}),
});

const getHtmlConverter = once(
	() => new NodeHtmlMarkdown({ bulletMarker: '-', emDelimiter: '*', maxConsecutiveNewlines: 2 }),
);

function countUnclosedTags(html: string): number {
	const openCounts = new Map<string, number>();
	for (const [, slash, name = ''] of html.matchAll(/<(\/?)(?!br|hr|img)([a-z]\w*)/gi)) {
		openCounts.set(name, Math.max(0, (openCounts.get(name) ?? 0) + (slash ? -1 : 1)));
	}
	return sum([...openCounts.values()]);
}

function convertHtml(html: string): string {
	if (countUnclosedTags(html) > MAX_UNCLOSED_TAGS) {
		throw new ImportError(`The entry’s HTML has more than ${MAX_UNCLOSED_TAGS} unclosed tags.`);
	}
	return mapProseAndCode(getHtmlConverter().translate(html), removeRedundantEscapes);
}

export function readJourneyEntry(value: unknown, context: ReaderContext): SourceEntry {
	const entry = entrySchema.parse(value);
	const warnings: ImportWarning[] = entry.sentiment
		? [{ item: 'Mood', reason: 'Yestern does not keep moods.' }]
		: [];
	const isHtml = entry.type ? entry.type.toLowerCase() === 'html' : /^<p[ >]/.test(entry.text);
	const fields = toEntryFields(
		{
			starred: entry.favourite,
			updatedAt: entry.dateModified,
			lat: entry.lat,
			lng: entry.lon,
			placeNames: [entry.address ?? entry.weather.place],
			tempC: entry.weather.degreeC,
			weatherDescription: entry.weather.description,
			musicTitle: entry.musicTitle,
			musicArtist: entry.musicArtist,
		},
		warnings,
	);
	return {
		id: entry.id && deriveId('journey', entry.id),
		date: parseTimestamp(entry.dateJournal, entry.timeZone, context.deviceZone),
		body: [isHtml ? convertHtml(entry.text) : entry.text],
		photos: entry.photos.flatMap((name) => findPhoto(context, name, warnings) ?? []),
		tags: entry.tags,
		fields,
		warnings,
	};
}
