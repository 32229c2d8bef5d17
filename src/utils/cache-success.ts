/** Shares one call of `load` among all callers; after a rejection, the next caller starts another. */
export function cacheSuccess<Value>(load: () => Promise<Value>): () => Promise<Value> {
	let promise: Promise<Value> | null = null;
	return () =>
		(promise ??= load().catch((error: unknown) => {
			promise = null;
			throw error;
		}));
}
