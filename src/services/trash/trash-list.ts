import { sql } from 'drizzle-orm';
import { clamp } from 'es-toolkit/math/clamp';

import { entries } from '@/db/schema/entries';
import type { EntryListItem } from '@/types/entry';
import { TRASH_RETENTION_DAYS } from '@common/api/limits';
import { DAY_MS } from '@common/time-zone';

import { type PageRequest, selectEntryPage } from '../entry/entry-list';
import type { Journal } from '../journal';

const isInTrash = sql`${entries.deleted}`;

export function listTrashPage(journal: Journal, page: PageRequest = {}): Promise<EntryListItem[]> {
	return selectEntryPage(journal, isInTrash, page);
}

export async function listTrashIds({ database }: Journal): Promise<string[]> {
	const rows = await database.orm.select({ id: entries.id }).from(entries).where(isInTrash);
	return rows.map(({ id }) => id);
}

/** `deletedAt` may come from another device's clock, so the result is clamped. */
export function countDaysLeft(deletedAt: number | null, time: number): number {
	const elapsedDays = Math.floor((time - (deletedAt ?? time)) / DAY_MS);
	return clamp(TRASH_RETENTION_DAYS - elapsedDays, 1, TRASH_RETENTION_DAYS);
}
