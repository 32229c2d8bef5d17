import { and, sql } from 'drizzle-orm';

import { isAnyOf } from '@/db/expressions';
import { photoStates } from '@/db/schema/photo-states';
import type { Network } from '@/platform/network/types';

import { getDeviceValue } from '../device-values';
import type { Journal } from '../journal';
import type { PhotoLibrary } from './photo-library';
import { DOWNLOADS_ALL_PHOTOS } from './photo-settings';
import { type CopyVariant, downloadCopy } from './read-photo';

/** Small, so that a photo on screen never waits long behind the batch. */
const BATCH_SIZE = 6;
/** A missing file is usually still being uploaded. The delay doubles up to about four hours. */
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DOUBLINGS = 13;
/** Keeps an unreachable server or a full disk from failing the whole queue in a burst. */
const OUTAGE_DELAY_MS = 15_000;

const IS_MISSING = {
	thumbnail: sql`original_byte_count = 0 and not has_thumbnail`,
	display: sql`original_byte_count = 0 and not has_display`,
};

function listMissingCopies({ database }: Journal, variant: CopyVariant) {
	return database.orm
		.select({ id: photoStates.id, downloadAt: photoStates.downloadAt })
		.from(photoStates)
		.where(and(IS_MISSING[variant], photoStates.isReferenced))
		.orderBy(photoStates.downloadAt)
		.limit(BATCH_SIZE);
}

/** Returns the milliseconds to wait before the next batch. */
async function downloadCopies(
	library: PhotoLibrary,
	photoIds: readonly string[],
	variant: CopyVariant,
): Promise<number> {
	const { database, getTime } = library.journal;
	const outcomes = await Promise.all(
		photoIds.map((photoId) =>
			downloadCopy(library, { photoId, variant }).then(
				(bytes) => (bytes ? 'stored' : 'missing'),
				() => 'failed',
			),
		),
	);
	const failedIds = photoIds.filter((_photoId, index) => outcomes[index] !== 'stored');
	if (failedIds.length === 0) return 0;
	const postponement = {
		downloadFailureCount: sql`download_failure_count + 1`,
		downloadAt: sql`${getTime()} + (${FIRST_RETRY_DELAY_MS} << min(download_failure_count, ${MAX_RETRY_DOUBLINGS}))`,
	};
	await database.write((transaction) =>
		transaction.add(
			database.orm
				.update(photoStates)
				.set(postponement)
				.where(isAnyOf(photoStates.id, failedIds)),
		),
	);
	return outcomes.every((outcome) => outcome === 'failed') ? OUTAGE_DELAY_MS : 0;
}

/**
 * Downloads one batch of other devices' thumbnails or, by the setting, their 2,560 px copies.
 * Returns the milliseconds until it should run again, or null if only a change can give it work.
 */
export async function downloadDuePhotos(
	library: PhotoLibrary,
	network: Pick<Network, 'isOnline'>,
): Promise<number | null> {
	const { journal } = library;
	if (!(await library.getRemote()) || !(await network.isOnline())) return null;
	const variants: CopyVariant[] = ['thumbnail'];
	if (await getDeviceValue(journal, DOWNLOADS_ALL_PHOTOS)) variants.push('display');
	const delays: number[] = [];
	for (const variant of variants) {
		const rows = await listMissingCopies(journal, variant);
		const time = journal.getTime();
		const dueIds = rows.filter(({ downloadAt }) => downloadAt <= time).map(({ id }) => id);
		if (dueIds.length > 0) return downloadCopies(library, dueIds, variant);
		delays.push(...rows.map(({ downloadAt }) => downloadAt - time));
	}
	return delays.length > 0 ? Math.min(...delays) : null;
}
