import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod';

import { MAX_TAG_LENGTH, parseTagList } from '@common/tags';

// With MAX_TEMPLATE_COUNT, these bound the size of a snapshot.
const MAX_TITLE_LENGTH = 40;
const MAX_TEXT_LENGTH = 500;
const MAX_TAG_COUNT = 10;

/** Turns what the writer typed into a `QuickTemplate`. */
export const templateFormSchema = z.object({
	id: z.string(),
	title: z
		.string()
		.trim()
		.min(1, 'Give it a title.')
		.max(MAX_TITLE_LENGTH, `A title holds up to ${MAX_TITLE_LENGTH} characters.`),
	text: z
		.string()
		.trim()
		.max(MAX_TEXT_LENGTH, `A quick entry holds up to ${MAX_TEXT_LENGTH} characters.`),
	tags: z
		.string()
		.transform(parseTagList)
		.pipe(
			z
				.array(z.string(), `A tag holds 1 to ${MAX_TAG_LENGTH} visible characters.`)
				.overwrite(uniq)
				.max(MAX_TAG_COUNT, `A quick entry holds up to ${MAX_TAG_COUNT} tags.`),
		),
	includeActivity: z.boolean(),
});

export type TemplateFormValues = z.input<typeof templateFormSchema>;
