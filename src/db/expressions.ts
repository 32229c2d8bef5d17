import { getTableColumns, type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SqlStatement } from '@/platform/sqlite/types';

import { compileStatement, sqlBuilder } from './statements';

/**
 * `column IN values` with one parameter, so the SQL text is the same for any number of values.
 * A placeholder takes the values as JSON.
 */
export function isAnyOf(
	column: SQLWrapper,
	values: readonly (string | number)[] | Placeholder,
): SQL {
	const json = Array.isArray(values) ? JSON.stringify(values) : values;
	return sql`${column} in (select value from json_each(${json}))`;
}

/**
 * Compiles the insert of a whole row; with `conflictTarget`, it updates an existing row. The value
 * of `encodedColumn` is passed as the text to store.
 */
export function compileInsert<Table extends SQLiteTable, Encoded extends string = never>(
	table: Table,
	conflictTarget?: SQLiteColumn,
	encodedColumn?: Encoded,
): (row: Omit<Table['$inferSelect'], Encoded> & Record<Encoded, string>) => SqlStatement {
	const values: Record<string, Placeholder | SQL> = {};
	const set: Record<string, SQL> = {};
	for (const [name, column] of Object.entries(getTableColumns<SQLiteTable>(table))) {
		values[name] =
			name === encodedColumn ? sql`${sql.placeholder(name)}` : sql.placeholder(name);
		if (column !== conflictTarget)
			set[name] = sql`excluded.${sql.identifier(toSnakeCase(name))}`;
	}
	const insert = sqlBuilder.insert<SQLiteTable>(table).values(values);
	return compileStatement(
		conflictTarget ? insert.onConflictDoUpdate({ target: conflictTarget, set }) : insert,
	);
}
