const SLICE_MS = 12;

/**
 * For long loops on the UI thread: await the returned function in each iteration, and it yields to
 * input and rendering whenever the loop has run for about a frame.
 */
export function createTimeSlicer(): () => Promise<void> {
	let sliceStart = performance.now();
	return async () => {
		if (performance.now() - sliceStart < SLICE_MS) return;
		await new Promise((resolve) => setTimeout(resolve));
		sliceStart = performance.now();
	};
}
