import { fillPlaceholders, type Query } from 'drizzle-orm';
import { drizzle, type RemoteCallback, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlStatement, SqlValue } from '@/platform/sqlite/types';

export interface QueryBuilder {
	toSQL(): Query;
}

export function createOrm(executeQuery: RemoteCallback): SqliteRemoteDatabase {
	// The proxy driver reads `casing` from its third argument only.
	return drizzle(executeQuery, undefined, { casing: 'snake_case' });
}

/** Builds SQL without a connection. */
export const sqlBuilder = createOrm(() =>
	Promise.reject(new Error('sqlBuilder cannot execute a query')),
);

function toSqlValue(value: unknown): SqlValue {
	if (value === null || typeof value === 'string' || typeof value === 'number') return value;
	throw new TypeError(`Unsupported SQL parameter type: ${typeof value}`);
}

export function toStatement({ sql, params }: Query): SqlStatement {
	return { sql, params: params.map(toSqlValue) };
}

/** Builds `query` once for a per-row loop; the result binds its `sql.placeholder` values. */
export function compileStatement<Values extends Record<string, unknown>>(
	query: QueryBuilder,
): (values: Values) => SqlStatement {
	const { sql, params } = query.toSQL();
	return (values) => toStatement({ sql, params: fillPlaceholders(params, values) });
}
