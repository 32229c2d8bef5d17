const MAX_STATEMENT_COUNT = 200;

/** Memoizes `prepare` by SQL text and finalizes the least recently used statement when full. */
export function createStatementCache<Statement>(
	prepare: (sql: string) => Statement,
	finalize: (statement: Statement) => unknown,
): (sql: string) => Statement {
	const statements = new Map<string, Statement>();
	return (sql) => {
		const statement = statements.get(sql) ?? prepare(sql);
		statements.delete(sql);
		statements.set(sql, statement);
		for (const [oldestSql, oldestStatement] of statements) {
			if (statements.size <= MAX_STATEMENT_COUNT) break;
			statements.delete(oldestSql);
			finalize(oldestStatement);
		}
		return statement;
	};
}
