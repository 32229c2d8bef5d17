// Usage: build-image-worker.ts <publicDirectory>
import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const outputDirectory = path.join(process.argv[2] ?? 'public', 'image-codec');

buildSync({
	entryPoints: ['src/platform/image-codec/worker.ts'],
	outdir: outputDirectory,
	// libheif stays a file of its own, loaded for the first HEIC photo.
	splitting: true,
	chunkNames: '[name]',
	bundle: true,
	minify: true,
	format: 'esm',
	target: 'es2022',
	external: ['fs', 'path', 'crypto', 'node:*'],
});
// The LGPL requires its text to accompany the library.
copyFileSync(
	require.resolve('libheif-js/libheif-wasm/LICENSE'),
	path.join(outputDirectory, 'libheif-license.txt'),
);
