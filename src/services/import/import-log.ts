// What undoing needs, kept on this device and committed together with the entries it describes.
import { like } from 'drizzle-orm';
import { sum } from 'es-toolkit/math/sum';
import { z } from 'zod';

import type { Transaction } from '@/db/database';
import { deviceValues } from '@/db/schema/records';
import type { RecordState } from '@/types/record';

import { defineDeviceValue, getDeviceValue, writeDeviceValue } from '../device-values';
import type { Journal } from '../journal';

const MAX_LOGGED_IMPORTS = 10;

const loggedImportSchema = z.object({
	id: z.string(),
	sourceName: z.string(),
	startedAt: z.number(),
	isRestore: z.boolean(),
	entryCount: z.int(),
	batchCount: z.int(),
});
const editMarksSchema = z.record(z.string(), z.number());

export type LoggedImport = z.infer<typeof loggedImportSchema>;
export type ImportIdentity = Omit<LoggedImport, 'entryCount' | 'batchCount'>;

/** The imports that can be undone, newest first. */
export const LOGGED_IMPORTS = defineDeviceValue('imports', z.array(loggedImportSchema), []);

/** The edit mark of each entry that one transaction added, by entry id. */
export function defineBatchValue(importId: string, batchIndex: number) {
	return defineDeviceValue(`import:${importId}:${batchIndex}`, editMarksSchema, {});
}

/** Grows with every edit by the writer on any device. Captured context has counter 0 and adds nothing. */
export function getEditMark({ vector, fields }: RecordState): number {
	return sum(Object.values(vector)) + sum(Object.values(fields).map(({ counter }) => counter));
}

/** Stores `imports` as the log, and removes the batches of each of `removedImports`. */
export function writeLog(
	journal: Journal,
	transaction: Transaction,
	imports: LoggedImport[],
	removedImports: readonly LoggedImport[],
): void {
	writeDeviceValue(journal, transaction, LOGGED_IMPORTS, imports);
	for (const { id } of removedImports) {
		transaction.add(
			journal.database.orm
				.delete(deviceValues)
				.where(like(deviceValues.key, `import:${id}:%`)),
		);
	}
}

export async function logAddedEntries(
	journal: Journal,
	transaction: Transaction,
	identity: ImportIdentity,
	added: readonly { readonly id: string; readonly state: RecordState }[],
): Promise<void> {
	if (added.length === 0) return;
	const stored = await getDeviceValue(journal, LOGGED_IMPORTS);
	const { entryCount = 0, batchCount = 0 } = stored.find(({ id }) => id === identity.id) ?? {};
	const editMarks = Object.fromEntries(added.map(({ id, state }) => [id, getEditMark(state)]));
	writeDeviceValue(journal, transaction, defineBatchValue(identity.id, batchCount), editMarks);
	const imports = [
		{ ...identity, entryCount: entryCount + added.length, batchCount: batchCount + 1 },
		...stored.filter(({ id }) => id !== identity.id),
	];
	writeLog(
		journal,
		transaction,
		imports.slice(0, MAX_LOGGED_IMPORTS),
		imports.slice(MAX_LOGGED_IMPORTS),
	);
}
