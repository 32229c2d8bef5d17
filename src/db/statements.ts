import { is, Param, Placeholder, type Query } from 'drizzle-orm';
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

/** Unlike drizzle's `fillPlaceholders`, this inspects `param` once and not for every row. */
function createBinder(param: unknown): (values: Record<string, unknown>) => unknown {
	if (is(param, Placeholder)) return (values) => values[param.name];
	if (!is(param, Param)) return () => param;
	const bindValue = createBinder(param.value);
	return (values) => param.encoder.mapToDriverValue(bindValue(values));
}

/** Builds `query` once for a per-row loop; the result binds its `sql.placeholder` values. */
export function compileStatement<Values extends Record<string, unknown>>(
	query: QueryBuilder,
): (values: Values) => SqlStatement {
	const { sql, params } = query.toSQL();
	const binders = params.map(createBinder);
	return (values) => ({ sql, params: binders.map((bindValue) => toSqlValue(bindValue(values))) });
}

/** Builds a frequent read once for each database; building costs more than running it. */
export function cachePreparedQuery<Prepared>(
	prepareQuery: (orm: SqliteRemoteDatabase) => Prepared,
): (orm: SqliteRemoteDatabase) => Prepared {
	const queries = new WeakMap<SqliteRemoteDatabase, Prepared>();
	return (orm) => {
		const query = queries.get(orm) ?? prepareQuery(orm);
		queries.set(orm, query);
		return query;
	};
}
