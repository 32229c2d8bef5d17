const SLICE_MS = 12;

/**
 * Android stops timers in the background, where a loop that holds the write queue would then block
 * the editor's last save. Idle callbacks keep running there; Safari and Node have none.
 */
function yieldToEventLoop(): Promise<unknown> {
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
