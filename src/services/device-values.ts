import { eq, sql } from 'drizzle-orm';
import type { ZodType } from 'zod';

import type { Transaction } from '@/db/database';
import { compileInsert } from '@/db/insert';
import { deviceValues } from '@/db/schema/records';
import { cachePreparedQuery } from '@/db/statements';

import type { Journal } from './journal';

/** Describes a setting or other small value that stays on this device. */
export interface DeviceValue<Value> {
	readonly key: string;
	readonly schema: ZodType<Value>;
	readonly defaultValue: Value;
}

const upsertValues = compileInsert<typeof deviceValues.$inferSelect>(deviceValues, {
	conflictTarget: deviceValues.key,
});
const getValueQuery = cachePreparedQuery((orm) =>
	orm
		.select()
		.from(deviceValues)
		.where(eq(deviceValues.key, sql.placeholder('key')))
		.prepare(),
);

export function defineDeviceValue<Value>(
	key: string,
	schema: ZodType<Value>,
	defaultValue: NoInfer<Value>,
): DeviceValue<Value> {
	return { key, schema, defaultValue };
}

export async function getDeviceValue<Value>(
	journal: Journal,
	{ key, schema, defaultValue }: DeviceValue<Value>,
): Promise<Value> {
	const [row] = await getValueQuery(journal.database.orm).all({ key });
	return row ? schema.parse(JSON.parse(row.value)) : defaultValue;
}

export function writeDeviceValue<Value>(
	journal: Journal,
	transaction: Transaction,
	{ key }: DeviceValue<Value>,
	value: NoInfer<Value>,
): void {
	transaction.add(...upsertValues([{ key, value: JSON.stringify(value) }]));
	transaction.onCommit(() => journal.events.emit('deviceValueChanged', { key }));
}

export function setDeviceValue<Value>(
	journal: Journal,
	definition: DeviceValue<Value>,
	value: NoInfer<Value>,
): Promise<void> {
	return journal.database.write((transaction) =>
		writeDeviceValue(journal, transaction, definition, value),
	);
}
