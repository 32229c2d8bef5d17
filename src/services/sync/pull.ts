import { noop } from 'es-toolkit/function/noop';

import { RequestError } from '@/errors/request-error';
import { yieldToEventLoop } from '@/utils/time-slice';
import { type PullResponse, pullResponseSchema } from '@common/api/sync';

import { reconcileKey, requireKey } from '../encryption/key-registration';
import { applyPage } from './apply-page';
import { decodePage } from './decode-page';
import { loadCheckpoint, type SyncSession } from './sync-session';

/** A smaller page is stored in less time than a timer takes. */
const MIN_OVERLAPPED_ROW_COUNT = 20;
/** Rows that confirm a push of several batches carry no payload, so a page holds more of them. */
const CONFIRMATION_PAGE_FACTOR = 4;

/** An unchanged page stores only the time of the sync. A full device must still go on to push. */
function ignoreStorageError(error: unknown): void {
	if (error instanceof RequestError) throw error;
}

/**
 * Merges every page after the stored cursor and returns the number of rows. With `holdSeconds`
 * the server holds an empty first page until something changes.
 */
export async function pullChanges(session: SyncSession, holdSeconds = 0): Promise<number> {
	const { journal, api, cipher, signal, sentRevisions } = session;
	const knownWriteIds = [...sentRevisions.keys()];
	const limit = session.pullRowCount * (knownWriteIds.length > 1 ? CONFIRMATION_PAGE_FACTOR : 1);
	const fetchPage = (since: string | null, timeoutSeconds = 0): Promise<PullResponse> =>
		api.requestJson(
			{
				method: 'GET',
				path: '/sync',
				query: {
					since: since ?? undefined,
					limit,
					timeoutSeconds,
					knownWriteIds: knownWriteIds.join(',') || undefined,
				},
				timeoutMs: session.timeoutMs + timeoutSeconds * 1000,
				signal,
			},
			pullResponseSchema,
		);

	let { cursor } = await journal.database.write(() => loadCheckpoint(session));
	let nextPage: Promise<PullResponse> | null = fetchPage(cursor, holdSeconds);
	let storing = Promise.resolve();
	let rowCount = 0;
	while (nextPage) {
		const page: PullResponse = await nextPage;
		if (page.keyId !== null && page.keyId !== cipher?.keyId)
			await requireKey(session, page.keyId);
		if (page.keyId === null && cipher) await reconcileKey(session, cipher.keyId);
		// While this page is decoded, the next one downloads and the previous one is stored.
		// Their failures surface where they are awaited.
		nextPage = page.hasMore ? fetchPage(page.cursor) : null;
		nextPage?.catch(noop);
		// The request is sent only in the next iteration of the event loop.
		if (nextPage && page.rows.length >= MIN_OVERLAPPED_ROW_COUNT) await yieldToEventLoop();
		const decodedPage = await decodePage(session, page);
		await storing;
		storing = applyPage(session, cursor, decodedPage);
		if (page.rows.length === 0 && page.cursor === cursor)
			storing = storing.catch(ignoreStorageError);
		storing.catch(noop);
		cursor = page.cursor;
		rowCount += page.rows.length;
		if (page.hasMore && knownWriteIds.length === 0)
			session.onProgress?.({
				direction: 'pull',
				completedCount: rowCount,
				totalCount: Math.max(rowCount, page.recordCount),
			});
	}
	await storing;
	for (const writeId of knownWriteIds) sentRevisions.delete(writeId);
	journal.events.emit('pullFinished');
	return rowCount;
}
