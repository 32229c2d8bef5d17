import { getTableColumns, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit/array/chunk';
import { once } from 'es-toolkit/function/once';

import type { SqlStatement, SqlValue } from '@/platform/sqlite/types';

import { compileStatement, sqlBuilder } from './statements';

/** On a phone each statement costs two calls into native code, whatever its size. */
const ROWS_PER_STATEMENT = 25;
const NO_VALUES: readonly SqlValue[] = [];

interface InsertOptions {
	/** A row that exists with the same value in this column is updated. */
	readonly conflictTarget?: SQLiteColumn;
	/** Expressions for the columns that do not take the row's property of the same name. */
	readonly values?: Readonly<Record<string, SQL>>;
}

/** Compiles the insert of whole rows. Any number of rows needs only two distinct SQL texts. */
export function compileInsert<Row extends Record<string, unknown>>(
	table: SQLiteTable,
	{ conflictTarget, values }: InsertOptions = {},
): (rows: readonly Row[]) => SqlStatement[] {
	function buildInsert(rowCount: number) {
		const row: Record<string, Placeholder | SQL> = {};
		const set: Record<string, SQL> = {};
		for (const [name, column] of Object.entries(getTableColumns(table))) {
			row[name] = values?.[name] ?? sql.placeholder(name);
			if (column !== conflictTarget && !column.primary)
				set[name] = sql`excluded.${sql.identifier(toSnakeCase(name))}`;
		}
		const insert = sqlBuilder.insert(table).values(Array.from({ length: rowCount }, () => row));
		return conflictTarget ? insert.onConflictDoUpdate({ target: conflictTarget, set }) : insert;
	}

	const getRowBinder = once(() => compileStatement<Row>(buildInsert(1)));
	const getBatchSql = once(() => buildInsert(ROWS_PER_STATEMENT).toSQL().sql);
	return (rows) =>
		chunk(rows.map(getRowBinder()), ROWS_PER_STATEMENT).flatMap((statements) =>
			statements.length < ROWS_PER_STATEMENT
				? statements
				: {
						sql: getBatchSql(),
						params: NO_VALUES.concat(...statements.map(({ params }) => params)),
					},
		);
}
