import { outputFiles } from '@/platform/output-files';
import type { Journal } from '@/services/journal';
import { useExportStore } from '@/stores/export-store';

/** A download, or the app that a file was shared with, reads it after the dialog has closed. */
const RETENTION_MS = 3_600_000;

const deliveryTimes = new Map<string, number>();

/** The name starts with the time, so a later launch can tell its age. */
export function generateDirectoryName(journal: Journal): string {
	return `${journal.getTime()}-${journal.generateId()}`;
}

export function extendRetention(journal: Journal, directoryName: string): void {
	deliveryTimes.set(directoryName, journal.getTime());
}

/** Never rejects: a directory that is still in use is left for the next call. */
export async function deleteOutputDirectories(
	isObsolete: (directoryName: string) => boolean,
): Promise<void> {
	const names = await outputFiles.listDirectoryNames().catch(() => []);
	await Promise.allSettled(names.filter(isObsolete).map(outputFiles.deleteDirectory));
}

export function deleteExpiredOutputs(journal: Journal): Promise<void> {
	return deleteOutputDirectories((name) => {
		const age = journal.getTime() - (deliveryTimes.get(name) ?? Number.parseInt(name, 10));
		return (
			name !== useExportStore.getState().job?.directoryName && Math.abs(age) >= RETENTION_MS
		);
	});
}
