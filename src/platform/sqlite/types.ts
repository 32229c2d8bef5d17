export type SqlValue = string | number | null;

export interface SqlStatement {
	readonly sql: string;
	readonly params: readonly SqlValue[];
}

/** One SQLite connection. Calls run in order, and none observes another's open transaction. */
export interface SqlConnection {
	/** Returns each row as an array of column values. */
	query(statement: SqlStatement): Promise<unknown[][]>;
	/** Commits all of `statements` or none. */
	executeTransaction(statements: readonly SqlStatement[]): Promise<void>;
	close(): Promise<void>;
}

export interface SqliteDriver {
	/**
	 * Opens the journal's database. `onTakeover` is called when another browser tab needs it;
	 * that tab proceeds once the connection is closed.
	 */
	openConnection(onTakeover: () => void): Promise<SqlConnection>;
}
