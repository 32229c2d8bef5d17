// Usage: build-sqlite-worker.ts <publicDirectory>
import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const outputDirectory = path.join(process.argv[2] ?? 'public', 'sqlite');

buildSync({
	entryPoints: ['src/platform/sqlite/worker.ts'],
	outdir: outputDirectory,
	bundle: true,
	minify: true,
	format: 'esm',
	target: 'es2022',
});
copyFileSync(
	require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
	path.join(outputDirectory, 'sqlite3.wasm'),
);
