// Usage: build-image-worker.ts <publicDirectory>
import path from 'node:path';

import { buildSync } from 'esbuild';

buildSync({
	entryPoints: ['src/platform/image-codec/worker.ts'],
	outdir: path.join(process.argv[2] ?? 'public', 'image-codec'),
	// libheif stays a file of its own, loaded for the first HEIC photo.
	splitting: true,
	chunkNames: '[name]',
	bundle: true,
	minify: true,
	format: 'esm',
	target: 'es2022',
	external: ['fs', 'path', 'crypto', 'node:*'],
});
