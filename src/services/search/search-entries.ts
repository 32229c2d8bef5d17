import { desc, eq, sql } from 'drizzle-orm';

import { entries } from '@/db/schema/entries';
import { entryPlainTexts } from '@/db/schema/search';
import { entrySearch } from '@/db/virtual-tables';
import type { EntryFilter, EntryListItem } from '@/types/entry';

import { getPageRange, LIST_COLUMNS, listEntryPage, type PageRequest } from '../entry/entry-list';
import type { Journal } from '../journal';
import { updateIndex } from './indexer';
import { MAX_QUERY_LENGTH, parseSearchTerms, toMatchExpression } from './search-query';
import { createMatchPattern, createSnippet } from './snippet';

export const SEARCH_PAGE_SIZE = 50;

/** Returns a page of the entries that contain every term of `text`, newest first. */
export async function findEntries(
	journal: Journal,
	text: string,
	filter: EntryFilter = {},
	{ before, after, limit = SEARCH_PAGE_SIZE }: PageRequest = {},
): Promise<EntryListItem[]> {
	if (text.trim() === '') return listEntryPage(journal, filter, { before, after, limit });
	const terms = parseSearchTerms(text.slice(0, MAX_QUERY_LENGTH));
	if (terms.length === 0) return [];

	await updateIndex(journal);
	const [firstKey, lastKey] = getPageRange(filter, { before, after });
	// Drivers bind numbers as REAL, and FTS5 only seeks on INTEGER rowid bounds.
	const matchingKeys = sql`
		select rowid from ${entrySearch}
		where ${entrySearch} match ${toMatchExpression(terms, filter)}
			and rowid between cast(${firstKey} as integer) and cast(${lastKey} as integer)
		order by rowid ${after === undefined ? sql`desc` : sql`asc`} limit ${limit}`;
	const rows = await journal.database.orm
		.select({ ...LIST_COLUMNS, plainText: entryPlainTexts.text })
		.from(entries)
		.innerJoin(entryPlainTexts, eq(entryPlainTexts.sortKey, entries.sortKey))
		.where(sql`${entries.sortKey} in (${matchingKeys})`)
		.orderBy(desc(entries.sortKey));

	const pattern = createMatchPattern(terms);
	return rows.map(({ plainText, ...row }) =>
		Object.assign(row, {
			preview: row.preview ?? '',
			snippet: createSnippet(plainText, pattern),
		}),
	);
}
