// This build of zip.js needs no WebAssembly or worker: it uses CompressionStream where the engine
// has it and its own JavaScript codec on Hermes. Expo provides the web streams.
import { configure } from '@zip.js/zip.js/lib/zip-core-native.js';

configure({ useWebWorkers: false, chunkSize: 256 * 1024 });

export {
	ERR_UNSAFE_FILENAME,
	type FileEntry,
	Reader,
	Uint8ArrayReader,
	Uint8ArrayWriter,
	ZipReader,
	ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-native.js';
