import { mapKeys } from 'es-toolkit/object/mapKeys';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { attempt } from 'es-toolkit/util/attempt';
import { parse } from 'yaml';
import type { z } from 'zod';

import type { FrontMatterKey } from '../../backup/front-matter';
import {
	defineObject,
	foldKey,
	optionalCount,
	optionalFlag,
	optionalNumber,
	optionalText,
	textList,
} from './lenient-values';

const BLOCK_PATTERN = /^\s*---[ \t]*\n([^]{0,65536}?)\n(?:---|\.\.\.)[ \t]*(?:\n|$)/;
const LINE_PATTERN = /^(\w[\w -]{0,40}):(.*)$/gm;

const SHAPE = {
	title: optionalText,
	date: optionalText,
	time: optionalText,
	time_zone: optionalText,
	tags: textList,
	starred: optionalFlag,
	place: optionalText,
	latitude: optionalNumber,
	longitude: optionalNumber,
	weather: optionalText,
	temperature_c: optionalNumber,
	weather_source: optionalText,
	steps: optionalCount,
	activity: optionalText,
	music_title: optionalText,
	music_artist: optionalText,
	photos: textList,
	yestern_id: optionalText,
} satisfies Record<FrontMatterKey | 'title' | 'time', z.ZodType>;

/** Other programs' names for the keys of `SHAPE`, folded. */
const KEY_ALIASES = new Map(
	Object.entries({
		date: ['created', 'createdat', 'creationdate', 'datecreated', 'datetime'],
		timezone: ['tz'],
		tags: ['tag', 'keywords', 'categories'],
		starred: ['favorite', 'favourite'],
		place: ['location', 'address'],
		latitude: ['lat'],
		longitude: ['lng', 'lon'],
	}).flatMap(([key, aliases]) => aliases.map((alias) => [alias, key])),
);
const KNOWN_KEYS = new Set(Object.keys(SHAPE).map(foldKey));
const LIST_KEYS = ['tags', 'photos'];
const frontMatterSchema = defineObject(SHAPE);

export interface Note {
	readonly frontMatter: z.infer<typeof frontMatterSchema>;
	/** Keys with a value that is neither in `frontMatter` nor in `text`. */
	readonly droppedKeys: readonly string[];
	readonly text: string;
}

function toNote(values: Record<string, unknown>, text: string): Note {
	const foldedKeys = new Set(Object.keys(values).map(foldKey));
	const toKnownKey = (key: string) => {
		const alias = KEY_ALIASES.get(foldKey(key));
		return alias && !foldedKeys.has(alias) ? alias : foldKey(key);
	};
	const known = mapKeys(values, (_value, key) => toKnownKey(key));
	if (typeof known.tags === 'string')
		known.tags = known.tags.split(/[,;]/.test(known.tags) ? /[,;]/ : ' ');
	const droppedKeys = Object.keys(values).filter((key) => {
		const value = values[key];
		if (!value) return false;
		if (Array.isArray(value)) return value.length > 0 && !LIST_KEYS.includes(toKnownKey(key));
		return typeof value === 'object' || !KNOWN_KEYS.has(toKnownKey(key));
	});
	return { frontMatter: frontMatterSchema.parse(known), droppedKeys, text };
}

/** Separates the YAML front matter of `source` from its text. */
export function parseNote(source: string): Note {
	const [block, yaml = ''] = BLOCK_PATTERN.exec(source) ?? [];
	if (!block) return toNote({}, source);
	// The failsafe schema keeps each scalar as typed: the tag 007 stays "007". YAML would read the
	// hashtags of `tags: #a #b` as a comment.
	const [, values] = attempt((): unknown =>
		parse(
			yaml.replace(/^tags?:[^"\n]*$/im, (line) => line.replace(/(?<=[\s[,])#(?=\S)/g, '')),
			{ schema: 'failsafe', customTags: ['null'], logLevel: 'error' },
		),
	);
	const note = isPlainObject(values) ? toNote(values, source.slice(block.length)) : null;
	if (note && note.droppedKeys.length < Object.keys(values ?? {}).length) return note;

	// Invalid YAML, or prose between two rules: it stays in the text, and any plain values are used.
	const lines = [...yaml.matchAll(LINE_PATTERN)].map(([, key, value = '']) => [
		key,
		value.trim().replace(/^["'[]|["'\]]$/g, ''),
	]);
	const { frontMatter } = toNote(Object.fromEntries(lines), source);
	return { frontMatter: { ...frontMatter, title: undefined }, droppedKeys: [], text: source };
}
