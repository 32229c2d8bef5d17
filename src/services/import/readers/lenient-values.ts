// Schemas for other programs' files, in which a number may be a string and any value may be absent.
import { mapKeys } from 'es-toolkit/object/mapKeys';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { z } from 'zod';

const scalarText = z.union([z.string(), z.number(), z.boolean()]).transform(String);

/** The writer's words: a value of another type fails the entry instead of being dropped. */
export const entryText = scalarText
	.nullish()
	.transform((text) => text?.replace(/\r\n?/g, '\n') ?? '');

export const optionalText = z
	.unknown()
	.optional()
	.transform((value) => {
		if (value instanceof Date) return value.toJSON() ?? undefined;
		return value === undefined || typeof value === 'object'
			? undefined
			: String(value).trim() || undefined;
	});

export const optionalNumber = optionalText.transform((text) => {
	const value = Number(text?.replace('−', '-').replace(',', '.'));
	return Number.isFinite(value) ? value : undefined;
});

/** A whole number, which may have thousands separators. */
export const optionalCount = optionalText
	.transform((text): unknown => text?.replace(/[,.'’\s](?=\d{3}(\D|$))/g, ''))
	.pipe(optionalNumber);

export const optionalFlag = optionalText.transform((text) =>
	/^(true|yes|y|on|1)$/i.test(text ?? ''),
);

/** A list, of which a single item may stand alone. */
export function defineList<Item>(item: z.ZodType<Item | undefined>) {
	return z
		.unknown()
		.optional()
		.transform((value) =>
			[value ?? []].flat().flatMap((element) => {
				const { data } = item.safeParse(element);
				return data === undefined ? [] : [data];
			}),
		);
}

export const textList = defineList(optionalText);

/** `Time Zone`, `timeZone` and `time_zone` all give `timezone`. */
export function foldKey(key: string): string {
	return key.toLowerCase().replace(/[\s_-]/g, '');
}

/** An object whose keys are matched through `foldKey`. Anything else reads as an empty one. */
export function defineObject<Shape extends z.ZodRawShape>(shape: Shape) {
	const shapeKeys = new Map(Object.keys(shape).map((key) => [foldKey(key), key]));
	return z
		.unknown()
		.optional()
		.transform((value): unknown =>
			isPlainObject(value)
				? mapKeys(value, (_value, key) => shapeKeys.get(foldKey(String(key))) ?? '')
				: {},
		)
		.pipe(z.object(shape));
}
