import { chunk } from 'es-toolkit/array/chunk';

import { createTimeSlicer } from '@/utils/time-slice';
import type { PullResponse } from '@common/api/sync';

import { decodeRow } from './payload';
import type { SyncSession } from './sync-session';

const DECODE_CHUNK_SIZE = 250;

export type DecodedPage = Awaited<ReturnType<typeof decodePage>>;

/** Separates the rows that confirm this session's pushes, and decodes the others. */
export async function decodePage({ cipher, sentStates }: SyncSession, page: PullResponse) {
	const confirmations = [];
	const otherRows = [];
	for (const row of page.rows) {
		const sentJson = row.payload === null && sentStates.get(row.writeId)?.get(row.id);
		if (sentJson) confirmations.push({ id: row.id, updatedAt: row.updatedAt, sentJson });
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
