const SLICE_MS = 10;
const ITEMS_PER_CHECK = 32;

/**
 * Android stops timers in the background, where a loop that holds the write queue would then block
 * the editor's last save. Idle callbacks keep running there; Safari and Node have none.
 */
export function yieldToEventLoop(): Promise<unknown> {
	return new Promise((resolve) => {
		setTimeout(resolve);
		globalThis.requestIdleCallback?.(resolve);
	});
}

/**
 * For long loops on the UI thread: await the returned function in each iteration, and it yields to
 * input and rendering whenever the loop has run for about a frame.
 */
export function createTimeSlicer(): () => Promise<void> {
	let sliceStart = performance.now();
	return async () => {
		if (performance.now() - sliceStart < SLICE_MS) return;
		await yieldToEventLoop();
		sliceStart = performance.now();
	};
}

/** Calls `visitItem` for each of `items`, yielding as `createTimeSlicer` does. A few items never yield. */
export async function visitInSlices<Item>(
	items: Iterable<Item>,
	visitItem: (item: Item) => void,
): Promise<void> {
	const yieldIfBusy = createTimeSlicer();
	let visitedCount = 0;
	for (const item of items) {
		visitItem(item);
		if (++visitedCount % ITEMS_PER_CHECK === 0) await yieldIfBusy();
	}
}
