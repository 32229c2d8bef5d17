import type { Entry } from '@/types/entry';
import { getUtcOffset, toLocalDateTime, MINUTE_MS } from '@common/time-zone';

function formatDateWithOffset({ createdAt, timeZone }: Entry): string {
	const offset = getUtcOffset(createdAt, timeZone);
	const localDateTime = toLocalDateTime(createdAt, timeZone);
	// ISO 8601 cannot express the seconds of a historical offset; `time_zone` supplies them.
	if (offset % MINUTE_MS !== 0) return localDateTime;
	const hoursAndMinutes = new Date(Math.abs(offset)).toISOString().slice(11, 16);
	return `${localDateTime}${offset < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

function toFrontMatter(entry: Entry, photoPaths: readonly string[]) {
	const { context } = entry;
	return {
		date: formatDateWithOffset(entry),
		time_zone: entry.timeZone,
		tags: entry.tags.length > 0 ? entry.tags : null,
		starred: entry.starred || null,
		place: context.placeName,
		latitude: context.lat,
		longitude: context.lng,
		weather: context.weatherCode,
		temperature_c: context.tempC,
		weather_source: context.weatherSource,
		steps: context.steps,
		activity: context.activity,
		music_title: context.musicTitle,
		music_artist: context.musicArtist,
		photos: photoPaths.length > 0 ? photoPaths : null,
		yestern_id: entry.id,
	};
}

/** The importer must read each of these. */
export type FrontMatterKey = keyof ReturnType<typeof toFrontMatter>;

/** The YAML block of an exported file, without null values. A JSON value is valid YAML. */
export function formatFrontMatter(entry: Entry, photoPaths: readonly string[]): string {
	const { date, ...values } = toFrontMatter(entry, photoPaths);
	const lines = Object.entries(values)
		.filter(([, value]) => value !== null)
		.map(([key, value]) => `${key}: ${JSON.stringify(value)}\n`);
	return `---\ndate: ${date}\n${lines.join('')}---\n`;
}
