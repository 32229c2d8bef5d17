// zip.js's React Native build, used on every platform. It needs no WebAssembly or worker: it uses
// CompressionStream where the engine has it and its own codec on Hermes. Expo provides the streams.
import { configure } from '@zip.js/zip.js/index-native.cjs';

configure({ useWebWorkers: false, chunkSize: 256 * 1024 });

export {
	ERR_UNSAFE_FILENAME,
	type FileEntry,
	Reader,
	Uint8ArrayReader,
	Uint8ArrayWriter,
	ZipReader,
	ZipWriter,
} from '@zip.js/zip.js/index-native.cjs';
