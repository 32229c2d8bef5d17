import { cp, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

const SOURCE_DIRECTORY = path.join(__dirname, '../server');
/** A module reads these from beside itself, with `path.join(__dirname, name)`. */
const DATA_DIRECTORY_NAMES = ['migrations', 'assets'];

/** Bundles the server's own code. Packages stay external, so the output must be inside the project. */
export async function buildServer(outputDirectory: string): Promise<void> {
	await rm(outputDirectory, { recursive: true, force: true });
	await build({
		absWorkingDir: SOURCE_DIRECTORY,
		entryPoints: ['./main.ts', './create-account.ts'],
		outdir: outputDirectory,
		bundle: true,
		packages: 'external',
		platform: 'node',
		target: 'node20',
		sourcemap: true,
	});
	for (const relativePath of await readdir(SOURCE_DIRECTORY, { recursive: true })) {
		const name = path.basename(relativePath);
		if (!DATA_DIRECTORY_NAMES.includes(name)) continue;
		const sourcePath = path.join(SOURCE_DIRECTORY, relativePath);
		await cp(sourcePath, path.join(outputDirectory, name), { recursive: true });
	}
}

if (require.main === module) void buildServer(path.join(__dirname, '../dist/server'));
