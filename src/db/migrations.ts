import bundle from '../../drizzle/migrations';

/** The SQL files of `drizzle/`, inlined by Babel, oldest first. */
export const MIGRATIONS = Object.values(bundle.migrations);
