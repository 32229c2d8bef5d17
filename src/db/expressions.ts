import { type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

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
