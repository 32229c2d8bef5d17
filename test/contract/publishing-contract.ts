import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { createApiClient, createRecordWrite } from '../support/api-client';
import { createJpegBytes } from '../support/jpeg-bytes';
import { createStoredEntry } from '../support/publishing';
import { KEY } from './encryption-contract';
import { QUOTA_BYTES, signIn } from './target';
import type { ContractTarget } from './target';

/** Not a Mastodon status, so no implementation requests it. */
const POST_URL = 'https://network.test/posts/1';

export function definePublishingContract(target: ContractTarget): void {
	const readPublic = (path: string, method = 'GET') =>
		createApiClient(target.urls).sendRequest(method, `/p/${path}`);
	const readFromEachProcess = (path: string) =>
		Promise.all(
			target.urls.map((url) => createApiClient(url).sendRequest('GET', `/p/${path}`)),
		);

	async function createOwner() {
		const owner = await signIn(target);
		return {
			owner,
			entry: await createStoredEntry(owner),
			getUsedBytes: async () => (await owner.sendRequest('GET', '/account')).body.usedBytes,
		};
	}

	it('keeps the URL and the views through an update, which every process shows at once', async () => {
		const { owner, entry } = await createOwner();
		const { body: first } = await entry.publishPage({ photos: [entry.photo] });
		expect(first.url).toMatch(/\/p\/[0-9A-Za-z]{10}$/);
		for (const { bytes } of await readFromEachProcess(first.slug))
			expect(String(bytes)).toContain('A walk by the <em>river</em>');
		expect((await readPublic(`${first.slug}/photos/1`)).bytes.equals(entry.photoBytes)).toBe(
			true,
		);

		const fingerprint = randomUUID();
		await entry.publishPage({ text: 'Rewritten', placeName: 'Kyoto', fingerprint });
		expect((await owner.sendRequest('GET', '/publications')).body.publications).toEqual([
			{ ...first, fingerprint, hasPlace: true, views: target.urls.length },
		]);
		for (const { bytes } of await readFromEachProcess(first.slug))
			expect(String(bytes)).toContain('Rewritten');
		expect((await readPublic(`${first.slug}/photos/1`)).status).toBe(404);
	});

	it('counts 200 concurrent views as 200, and neither a HEAD nor a photo', async () => {
		const { entry } = await createOwner();
		const { slug } = (await entry.publishPage({ photos: [entry.photo] })).body;
		const reader = createApiClient(target.urls);
		await Promise.all(range(200).map(() => reader.sendRequest('GET', `/p/${slug}`)));
		expect((await readPublic(slug, 'HEAD')).status).toBe(200);
		await readPublic(`${slug}/photos/1`);
		expect(await entry.getStats()).toEqual({
			views: 200,
			likes: null,
			shares: null,
			posts: [],
		});
	});

	it.each(['removePage', 'deleteEntry'] as const)(
		'answers 404 and refunds the quota after %s',
		async (action) => {
			const { entry, getUsedBytes } = await createOwner();
			const initialBytes = await getUsedBytes();
			const { slug } = (await entry.publishPage({ photos: [entry.photo] })).body;
			await readFromEachProcess(slug);
			expect(await getUsedBytes()).toBeGreaterThan(initialBytes + entry.photoBytes.length);
			await entry[action]();
			for (const path of [slug, `${slug}/photos/1`]) {
				for (const { status } of await readFromEachProcess(path)) expect(status).toBe(404);
			}
			expect(await getUsedBytes()).toBe(
				initialBytes + (action === 'deleteEntry' ? 'tombstone'.length : 0),
			);
			const { status, body } = await entry.publishPage();
			expect(status).toBe(action === 'deleteEntry' ? 404 : 200);
			expect(body.slug).not.toBe(slug);
		},
	);

	it('publishes from an encrypted account, and removes the page with the account', async () => {
		const { owner, entry } = await createOwner();
		await owner.sendRequest('POST', '/account/key', KEY);
		const { slug } = (await entry.publishPage({ photos: [entry.photo] })).body;
		await target.runMaintenance();
		expect((await readPublic(`${slug}/photos/1`)).status).toBe(200);
		expect((await owner.sendRequest('DELETE', '/account')).status).toBe(204);
		expect((await readPublic(slug)).status).toBe(404);
	});

	it('refuses a bad update and keeps the page', async () => {
		const { entry } = await createOwner();
		const { slug } = (await entry.publishPage({ photos: [entry.photo] })).body;
		const withPhoto = (bytes: Buffer) => ({
			photos: [{ ...entry.photo, jpegBase64: bytes.toString('base64') }],
		});
		const cases = [
			[{ text: 'x'.repeat(100_001) }, { field: 'text' }],
			[{ createdAt: 9e15 }, { field: 'createdAt' }],
			[{ fontFamily: '</style>' }, { field: 'fontFamily' }],
			[
				{ locale: { languageTag: '"><script>', usesFahrenheit: false } },
				{ field: 'locale.languageTag' },
			],
			[withPhoto(Buffer.from('<script>')), { code: 'unsupported_media_type' }],
			[withPhoto(createJpegBytes(QUOTA_BYTES)), { code: 'quota_exceeded' }],
		] as const;
		for (const [overrides, expected] of cases)
			expect((await entry.publishPage(overrides)).body.error).toMatchObject(expected);
		expect((await readPublic(`${slug}/photos/1`)).bytes.equals(entry.photoBytes)).toBe(true);
	});

	it('registers a post once, with unknown counts, until it is removed', async () => {
		const { owner, entry } = await createOwner();
		const id = randomUUID();
		expect((await entry.registerPost('http://network.test/posts/1')).body.error.field).toBe(
			'url',
		);
		for (const url of [POST_URL, POST_URL])
			expect((await entry.registerPost(url, id)).status).toBe(204);
		const unknownCounts = { likes: null, shares: null };
		expect(await entry.getStats()).toEqual({
			...unknownCounts,
			views: null,
			posts: [{ ...unknownCounts, id, url: POST_URL, refreshedAt: null }],
		});
		await owner.sendRequest('DELETE', `${entry.path}/posts/${id}`);
		expect((await entry.getStats()).posts).toEqual([]);
	});

	it("lets no account publish, count or remove another's entry, photo or post", async () => {
		const { entry } = await createOwner();
		const { owner: other, entry: otherEntry } = await createOwner();
		const postId = randomUUID();
		const { slug } = (await entry.publishPage()).body;
		await entry.registerPost(POST_URL, postId);
		const postPath = `${entry.path}/posts/${postId}`;
		const overwrite = { ...entry.request, text: 'Overwritten' };
		const cases = [
			['POST', `${entry.path}/publish`, overwrite, 404],
			['POST', `${otherEntry.path}/publish`, { ...overwrite, photos: [entry.photo] }, 404],
			['GET', `${entry.path}/stats`, undefined, 404],
			['PUT', postPath, { url: POST_URL }, 404],
			['DELETE', postPath, undefined, 204],
			['DELETE', `${entry.path}/publish`, undefined, 204],
		] as const;
		for (const [method, path, body, status] of cases) {
			expect((await other.sendRequest(method, path, body)).status, `${method} ${path}`).toBe(
				status,
			);
		}
		expect((await other.sendRequest('GET', '/publications')).body.publications).toEqual([]);

		await other.pushRecords([createRecordWrite({ id: entry.id })]);
		const { body } = await other.sendRequest('POST', `${entry.path}/publish`, overwrite);
		expect(String((await readPublic(body.slug)).bytes)).toContain('Overwritten');
		expect(String((await readPublic(slug)).bytes)).toContain('A walk by the');
		expect(await entry.getStats()).toMatchObject({ views: 1, posts: [{ id: postId }] });
	});
}
