import { and, between, count, inArray, not, type SQL } from 'drizzle-orm';

import { isAnyOf } from '@/db/expressions';
import { entries } from '@/db/schema/entries';
import { entryTags } from '@/db/schema/search';
import { UserError } from '@/errors/user-error';
import type { EntryFilter } from '@/types/entry';

import { getSortKeyRange } from '../entry/sort-key';
import type { Journal } from '../journal';
import { updateIndex } from '../search/indexer';

export const NO_MATCH_MESSAGE = 'Nothing matches these filters';

/** Matches entries outside Trash. An entry's own time zone decides its day. */
export interface ExportFilter extends Pick<EntryFilter, 'fromDay' | 'toDay'> {
	/** An entry needs any one of them. */
	readonly tags?: readonly string[];
	/** Hand-picked entries. */
	readonly entryIds?: readonly string[];
}

export function isWholeJournal({ fromDay, toDay, tags = [], entryIds }: ExportFilter): boolean {
	return !fromDay && !toDay && tags.length === 0 && !entryIds;
}

async function buildCondition(journal: Journal, filter: ExportFilter): Promise<SQL | undefined> {
	const { fromDay, toDay, tags = [], entryIds } = filter;
	if (fromDay && toDay && fromDay > toDay)
		throw new UserError('The first day must be on or before the last.');
	if (tags.length > 0) await updateIndex(journal);
	const range = getSortKeyRange(filter);
	const taggedKeys = journal.database.orm
		.select({ sortKey: entryTags.sortKey })
		.from(entryTags)
		.where(and(isAnyOf(entryTags.tag, tags), between(entryTags.sortKey, ...range)));
	return and(
		not(entries.deleted),
		fromDay || toDay ? between(entries.sortKey, ...range) : undefined,
		tags.length > 0 ? inArray(entries.sortKey, taggedKeys) : undefined,
		entryIds && isAnyOf(entries.id, entryIds),
	);
}

export async function countMatchingEntries(
	journal: Journal,
	filter: ExportFilter,
): Promise<number> {
	const condition = await buildCondition(journal, filter);
	const [row] = await journal.database.orm
		.select({ entryCount: count() })
		.from(entries)
		.where(condition);
	return row?.entryCount ?? 0;
}

/** Returns the ids oldest first, and rejects if there is none. */
export async function listMatchingEntryIds(
	journal: Journal,
	filter: ExportFilter,
): Promise<string[]> {
	const condition = await buildCondition(journal, filter);
	const rows = await journal.database.orm
		.select({ id: entries.id })
		.from(entries)
		.where(condition)
		.orderBy(entries.sortKey);
	if (rows.length === 0) throw new UserError(NO_MATCH_MESSAGE);
	return rows.map(({ id }) => id);
}
