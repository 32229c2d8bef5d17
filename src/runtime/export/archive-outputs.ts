import { outputFiles } from '@/platform/output-files';
import { writeBackup } from '@/services/backup/write-backup';
import { writeMarkdownArchive } from '@/services/backup/write-markdown-archive';
import { setDeviceValue } from '@/services/device-values';
import { LAST_BACKUP_TIME } from '@/services/export/backup-status';
import { isWholeJournal } from '@/services/export/export-filter';
import { readBestPhoto } from '@/services/photo/read-photo';
import type { ExportResult } from '@/stores/export-store';
import { formatCount } from '@/utils/format-number';
import { getDeviceTimeZone, toLocalDay } from '@common/time-zone';

import type { JobContext } from './job-context';

const ARCHIVE_WRITERS = { backup: writeBackup, markdown: writeMarkdownArchive };

export async function prepareArchive(
	{ runtime, journal, filter, entryIds, directoryName, signal, onProgress }: JobContext,
	format: keyof typeof ARCHIVE_WRITERS,
): Promise<ExportResult> {
	const startTime = journal.getTime();
	const isComplete = isWholeJournal(filter);
	const day = toLocalDay(startTime, getDeviceTimeZone());
	const fileName = `yestern-${format}-${isComplete ? '' : 'selection-'}${day}.zip`;
	const address = { directoryName, fileName, mimeType: 'application/zip' };
	const { entryCount, photoCount, missingPhotos } = await outputFiles.writeFile(
		address,
		(write) =>
			ARCHIVE_WRITERS[format](journal, {
				entryIds: isComplete ? undefined : entryIds,
				readPhoto: async (photoId) =>
					(await readBestPhoto(runtime.photoLibrary, photoId))?.bytes ?? null,
				write,
				signal,
				onProgress,
			}),
	);
	const deliverArchive = async () => {
		await outputFiles.deliverFile(address);
		if (format === 'backup' && isComplete)
			await setDeviceValue(journal, LAST_BACKUP_TIME, startTime);
	};
	const counts = [
		formatCount(entryCount, 'entry', 'entries'),
		photoCount > 0 && formatCount(photoCount, 'photo'),
	];
	return {
		outputs: [
			{
				title: counts.filter(Boolean).join(' and '),
				description: fileName,
				deliver: deliverArchive,
			},
		],
		missingPhotoDays: missingPhotos.map(({ entryDay }) => entryDay),
	};
}
