import { existsSync } from 'node:fs';
import path from 'node:path';

/** Resolves `segments` inside SHARED_DIRECTORY, which holds the third-party sample files. */
export function resolveSharedPath(...segments: string[]): string {
	const sharedDirectory = process.env.SHARED_DIRECTORY;
	if (!sharedDirectory) {
		throw new Error('SHARED_DIRECTORY is not set; it must name the parent of samples/.');
	}
	const resolvedPath = path.resolve(sharedDirectory, ...segments);
	if (!existsSync(resolvedPath)) {
		throw new Error(`"${resolvedPath}" does not exist; check SHARED_DIRECTORY.`);
	}
	return resolvedPath;
}
