import type { SourceFile } from './types';

export interface FileIndex {
	/**
	 * Finds `reference` relative to `referrer`, or else by its name anywhere in the source. Letter
	 * case is ignored, and `reference` may lack the extension.
	 */
	findFile(referrer: SourceFile, reference: string): SourceFile | undefined;
	/** The files that `findFile` has never returned. */
	listUnreferencedFiles(): SourceFile[];
}

export function getBaseName(path: string): string {
	return path.slice(path.lastIndexOf('/') + 1);
}

export function removeExtension(path: string): string {
	return path.replace(/\.[a-z][a-z\d]{0,8}$/i, '');
}

function toKey(path: string): string {
	const segments: string[] = [];
	for (const segment of path.normalize('NFC').toLowerCase().split(/[\\/]/)) {
		if (segment === '..') segments.pop();
		else if (segment !== '' && segment !== '.') segments.push(segment);
	}
	return `/${segments.join('/')}`;
}

export function createFileIndex(files: readonly SourceFile[]): FileIndex {
	const unreferencedFiles = new Set(files);
	/** Null for a key that several files share. */
	const filesByKey = new Map<string, SourceFile | null>();
	for (const file of files) {
		const keys = [toKey(file.path), toKey(removeExtension(file.path))];
		for (const key of new Set([...keys, ...keys.map(getBaseName)])) {
			filesByKey.set(key, filesByKey.has(key) ? null : file);
		}
	}
	return {
		findFile(referrer, reference) {
			const key = toKey(`${referrer.path}/../${reference}`);
			const file = filesByKey.get(key) ?? filesByKey.get(getBaseName(key));
			if (file) unreferencedFiles.delete(file);
			return file ?? undefined;
		},
		listUnreferencedFiles: () => [...unreferencedFiles],
	};
}
