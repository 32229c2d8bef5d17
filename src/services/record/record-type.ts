import { eq } from 'drizzle-orm';
import type { ZodType } from 'zod';

import { records } from '@/db/schema/records';
import type { RecordState } from '@/types/record';

import type { Journal } from '../journal';
import {
	advanceVector,
	createRecordState,
	isDeleted,
	setFields,
	toTombstone,
} from './record-state';
import { getAuthor, loadRecord, selectRecords, updateRecords, writeRecords } from './record-store';

/** A kind of record other than entries. Its records sync and are backed up with no further code. */
export interface RecordType<Values extends Record<string, unknown>> {
	readonly kind: string;
	/** Each property is a field that merges on its own. */
	readonly schema: ZodType<Values>;
}

function readValues<Values extends Record<string, unknown>>(
	{ schema }: RecordType<Values>,
	state: RecordState,
): Values | undefined {
	if (isDeleted(state)) return undefined;
	const values = Object.entries(state.fields).map(([name, field]) => [name, field.value]);
	return schema.safeParse(Object.fromEntries(values)).data;
}

export async function getRecord<Values extends Record<string, unknown>>(
	journal: Journal,
	type: RecordType<Values>,
	id: string,
): Promise<Values | undefined> {
	const row = await loadRecord(journal, id);
	return row && readValues(type, row.state);
}

export async function listRecords<Values extends Record<string, unknown>>(
	journal: Journal,
	type: RecordType<Values>,
): Promise<(Values & { readonly id: string })[]> {
	const rows = await selectRecords(journal.database.orm).where(eq(records.kind, type.kind));
	return rows.flatMap(({ id, state }) => {
		const values = readValues(type, state);
		return values ? [{ ...values, id }] : [];
	});
}

/** Creates the record `id` (a UUID), or changes the given `values` of it. */
export function saveRecord<Values extends Record<string, unknown>>(
	journal: Journal,
	{ kind }: RecordType<Values>,
	id: string,
	values: Partial<NoInfer<Values>>,
): Promise<void> {
	return journal.database.write(async (transaction) => {
		const previous = await loadRecord(journal, id);
		const author = getAuthor(journal);
		const state = setFields(
			advanceVector(previous?.state ?? createRecordState(kind), author),
			author,
			values,
		);
		await writeRecords(journal, transaction, [{ id, previous, state }]);
	});
}

export function deleteRecord(journal: Journal, id: string): Promise<void> {
	return updateRecords(journal, [id], toTombstone);
}
