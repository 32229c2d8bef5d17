const saveFunctions = new Set<() => Promise<void>>();

/** An open editor registers the function that stores its text. Returns the unregister function. */
export function registerPendingSave(save: () => Promise<void>): () => void {
	saveFunctions.add(save);
	return () => saveFunctions.delete(save);
}

/** Stores the text of every open editor; rejects if a save fails. */
export async function flushPendingSaves(): Promise<void> {
	await Promise.all([...saveFunctions].map((save) => save()));
}
