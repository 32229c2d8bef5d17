import { randomUUID } from 'node:crypto';

import type { RecordWrite } from '../../common/api/sync';

export type ApiClient = ReturnType<typeof createApiClient>;

/** Plain HTTP with no retries or validation. With several URLs, requests alternate between them. */
export function createApiClient(serverUrls: string | readonly string[], token?: string) {
	const urls = [serverUrls].flat();
	let requestCount = 0;

	async function sendRequest(
		method: string,
		path: string,
		body?: unknown,
		headers: Record<string, string> = {},
	) {
		const isJson = body !== undefined && !(body instanceof FormData);
		const response = await fetch(`${urls[requestCount++ % urls.length]}${path}`, {
			method,
			headers: {
				...(token && { authorization: `Bearer ${token}` }),
				...(isJson && { 'content-type': 'application/json' }),
				...headers,
			},
			body:
				body instanceof FormData || typeof body === 'string' ? body : JSON.stringify(body),
		});
		const bytes = Buffer.from(await response.arrayBuffer());
		const hasJson = response.headers.get('content-type')?.includes('json');
		const responseBody = hasJson ? JSON.parse(bytes.toString()) : undefined;
		return { status: response.status, headers: response.headers, body: responseBody, bytes };
	}

	return {
		sendRequest,
		pushRecords: (records: readonly unknown[], cursor: string | null = null) =>
			sendRequest('POST', '/sync', { cursor, records }),
		pullRecords: (query: Record<string, string> = {}) =>
			sendRequest('GET', `/sync?${new URLSearchParams(query)}`),
		uploadPhoto(bytes: Uint8Array, query: Record<string, string>) {
			const form = new FormData();
			form.append('file', new Blob([new Uint8Array(bytes)]), 'photo');
			return sendRequest('POST', `/photos?${new URLSearchParams(query)}`, form);
		},
	};
}

export function createRecordWrite(overrides: Partial<RecordWrite> = {}): RecordWrite {
	return {
		id: randomUUID(),
		baseUpdatedAt: null,
		formatVersion: 1,
		keyId: null,
		payload: 'payload',
		tombstone: null,
		isPurged: false,
		photoIds: [],
		...overrides,
	};
}
