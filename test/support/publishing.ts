import { randomUUID } from 'node:crypto';

import { type ApiClient, createRecordWrite } from './api-client';
import { createJpegBytes } from './jpeg-bytes';

/** Stores an entry with one photo in the account of `client`, and returns its publishing calls. */
export async function createStoredEntry(client: ApiClient) {
	const photoBytes = createJpegBytes();
	const photo = {
		id: randomUUID(),
		width: 1280,
		height: 960,
		jpegBase64: photoBytes.toString('base64'),
	};
	const write = createRecordWrite({ photoIds: [photo.id] });
	const [{ updatedAt }] = (await client.pushRecords([write])).body.results;
	const path = `/entries/${write.id}`;
	const request = {
		text: 'A walk by the *river*',
		createdAt: Date.UTC(2026, 4, 3, 23, 30),
		timeZone: 'Asia/Tokyo',
	};
	return {
		id: write.id,
		path,
		photo,
		photoBytes,
		request,
		publishPage: (overrides = {}) =>
			client.sendRequest('POST', `${path}/publish`, { ...request, ...overrides }),
		removePage: () => client.sendRequest('DELETE', `${path}/publish`),
		getStats: async () => (await client.sendRequest('GET', `${path}/stats`)).body,
		registerPost: (url: string, postId = randomUUID()) =>
			client.sendRequest('PUT', `${path}/posts/${postId}`, { url }),
		deleteEntry: () =>
			client.pushRecords([{ ...write, baseUpdatedAt: updatedAt, tombstone: 'tombstone' }]),
	};
}
