import { startTransition, useEffect, useState } from 'react';

/** More than one screen of lines at the smallest font size. */
const BATCH_SIZE = 50;

/** Returns a growing prefix of `items`, so that the top of a long entry is drawn at once. */
export function useIncrementalItems<Item>(items: readonly Item[]): readonly Item[] {
	const [count, setCount] = useState(BATCH_SIZE);
	const isComplete = count >= items.length;
	useEffect(() => {
		if (isComplete) return;
		// Each batch lays out the whole list again; growing batches keep the total linear.
		startTransition(() => setCount(count + Math.max(BATCH_SIZE, Math.floor(count / 4))));
	}, [count, isComplete]);
	return isComplete ? items : items.slice(0, count);
}
