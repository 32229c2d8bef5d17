/**
 * Loads zip.js's React Native build, on every platform. It needs no WebAssembly or worker: it uses
 * CompressionStream where the engine has it and its own codec on Hermes. Expo provides the streams.
 * A static import from two lazy screens would put it in the first screen's shared chunk.
 */
export async function loadZipLibrary() {
	const library = await import('@zip.js/zip.js/index-native.cjs');
	library.configure({ useWebWorkers: false, chunkSize: 256 * 1024 });
	return library;
}
