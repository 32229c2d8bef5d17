import { desc, sql } from 'drizzle-orm';

import { tagCounts } from '@/db/schema/search';

import type { Journal } from '../journal';
import { updateIndex } from '../search/indexer';

export type TagCount = typeof tagCounts.$inferSelect;

/** The tags that contain `fragment`, most used first. */
export async function listTags(journal: Journal, fragment = '', limit = -1): Promise<TagCount[]> {
	await updateIndex(journal);
	return journal.database.orm
		.select()
		.from(tagCounts)
		.where(sql`instr(${tagCounts.tag}, ${fragment})`)
		.orderBy(desc(tagCounts.entryCount), tagCounts.tag)
		.limit(limit);
}
