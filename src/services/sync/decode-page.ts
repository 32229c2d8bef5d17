import { chunk } from 'es-toolkit/array/chunk';

import { createTimeSlicer } from '@/utils/time-slice';
import type { PullResponse } from '@common/api/sync';

import { decodeRow } from './payload';
import type { SyncSession } from './sync-session';

const DECODE_CHUNK_SIZE = 250;

export type DecodedPage = Awaited<ReturnType<typeof decodePage>>;

/** Separates the rows that confirm this session's pushes, and decodes the others. */
export async function decodePage({ cipher, sentRevisions }: SyncSession, page: PullResponse) {
	const confirmations = [];
	const otherRows = [];
	for (const row of page.rows) {
		const { id, updatedAt } = row;
		const sentRevision = sentRevisions.get(row.writeId)?.get(id);
		if (sentRevision) confirmations.push({ id, updatedAt, sentRevision });
		else otherRows.push(row);
	}

	const yieldIfBusy = createTimeSlicer();
	const decodedRows = [];
	for (const rows of chunk(otherRows, DECODE_CHUNK_SIZE)) {
		if (decodedRows.length > 0) await yieldIfBusy();
		const decoding = rows.map(async (row) => ({ row, remote: await decodeRow(cipher, row) }));
		decodedRows.push(...(await Promise.all(decoding)));
	}
	return { page, confirmations, decodedRows };
}
