import type { z } from 'zod';

import { deriveId } from '../derive-id';
import { parseTimestamp } from '../resolve-date';
import type { ImportWarning, SourceEntry, SourceFile } from '../types';
import { toEntryFields } from './context-fields';
import { cleanDayOneText, readRichText } from './day-one-text';
import {
	defineList,
	defineObject,
	entryText,
	optionalCount,
	optionalFlag,
	optionalNumber,
	optionalText,
	textList,
} from './lenient-values';
import { ATTACHMENT_REASONS, MISSING_PHOTO_REASON, type ReaderContext, splitBody } from './reader';

/** The groups are the caption, the attachment type (none for a photo) and the identifier. */
const MOMENT_PATTERN =
	/!\[((?:\\.|[^[\]\\\n]){0,500})\]\(dayone-moment:\/{1,2}(?:(\w+)\/)?([\w-]*)\)/gi;

const attachmentList = defineList(
	defineObject({
		identifier: optionalText,
		md5: optionalText,
		type: optionalText,
		orderInEntry: optionalNumber,
	}),
);

const entrySchema = defineObject({
	uuid: optionalText,
	creationDate: optionalText,
	modifiedDate: optionalText,
	timeZone: optionalText,
	text: entryText,
	richText: optionalText,
	starred: optionalFlag,
	tags: textList,
	location: defineObject({
		latitude: optionalNumber,
		longitude: optionalNumber,
		userLabel: optionalText,
		placeName: optionalText,
		localityName: optionalText,
		country: optionalText,
		timeZoneName: optionalText,
	}),
	weather: defineObject({
		temperatureCelsius: optionalNumber,
		conditionsDescription: optionalText,
		weatherCode: optionalText,
	}),
	userActivity: defineObject({ activityName: optionalText, stepCount: optionalCount }),
	music: defineObject({ track: optionalText, artist: optionalText }),
	photos: attachmentList,
	videos: attachmentList,
	audios: attachmentList,
	pdfAttachments: attachmentList,
});

type DayOneEntry = z.infer<typeof entrySchema>;

const PHOTO_TYPE = { key: 'photos', directory: 'photos', reason: MISSING_PHOTO_REASON } as const;
const ATTACHMENT_TYPES = [
	PHOTO_TYPE,
	{ key: 'videos', directory: 'videos', reason: ATTACHMENT_REASONS.video },
	{ key: 'audios', directory: 'audios', reason: ATTACHMENT_REASONS.audio },
	{ key: 'pdfAttachments', directory: 'pdfs', reason: ATTACHMENT_REASONS.pdf },
] as const;

/** Day One Classic and Day One share UUIDs, so an entry from both is imported once. */
export function deriveDayOneId(uuid: string | undefined): string | undefined {
	return uuid && deriveId('day-one', uuid.replaceAll('-', '').toUpperCase());
}

/** Maps each attachment's identifier to its photo, or to null once `warnings` names it. */
function findAttachments(
	entry: DayOneEntry,
	{ file, attachments }: ReaderContext,
	warnings: ImportWarning[],
): Map<string, SourceFile | null> {
	const photos = new Map<string, SourceFile | null>();
	for (const { key, directory, reason } of ATTACHMENT_TYPES) {
		entry[key].sort((left, right) => (left.orderInEntry ?? 0) - (right.orderInEntry ?? 0));
		for (const { identifier, md5, type } of entry[key]) {
			const names = [md5 && type && `${md5}.${type}`, md5, identifier].filter(Boolean);
			const found = names
				.map((name) => attachments.findFile(file, `${directory}/${name}`))
				.find(Boolean);
			const photo = key === 'photos' && found ? found : null;
			if (!photo) warnings.push({ item: names[0] ?? 'Unnamed attachment', reason });
			photos.set(identifier?.toUpperCase() ?? `#${photos.size}`, photo);
		}
	}
	return photos;
}

export function readDayOneEntry(value: unknown, context: ReaderContext): SourceEntry {
	const entry = entrySchema.parse(value);
	const { location, weather, userActivity, music } = entry;
	const warnings: ImportWarning[] = [];
	const photos = findAttachments(entry, context, warnings);
	const text = entry.text ? cleanDayOneText(entry.text) : readRichText(entry.richText ?? '');
	const body = splitBody(text, MOMENT_PATTERN, ([, caption = '', type, identifier = '']) => {
		const file = photos.get(identifier.toUpperCase());
		if (file === undefined) {
			const { reason } = ATTACHMENT_TYPES.find(({ key }) => key === `${type}s`) ?? PHOTO_TYPE;
			warnings.push({ item: identifier, reason });
		}
		return file ? { file, caption } : caption;
	});
	const fields = toEntryFields(
		{
			starred: entry.starred,
			updatedAt: Date.parse(entry.modifiedDate ?? ''),
			lat: location.latitude,
			lng: location.longitude,
			placeNames: [
				location.userLabel ?? location.placeName,
				location.localityName,
				location.country,
			],
			tempC: weather.temperatureCelsius,
			weatherDescription: weather.conditionsDescription,
			weatherCode: weather.weatherCode,
			steps: userActivity.stepCount,
			activity: userActivity.activityName,
			musicTitle: music.track,
			musicArtist: music.artist,
		},
		warnings,
	);
	return {
		id: deriveDayOneId(entry.uuid),
		date: parseTimestamp(
			entry.creationDate,
			entry.timeZone ?? location.timeZoneName,
			context.deviceZone,
		),
		body,
		photos: [...photos.values()].filter((photo) => photo !== null),
		tags: entry.tags,
		fields,
		warnings,
	};
}
