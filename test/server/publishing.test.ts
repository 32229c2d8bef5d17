import { range } from 'es-toolkit';
import { parse } from 'parse5';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { MAX_REGISTERED_POSTS, STATS_REFRESH_INTERVAL_MS } from '../../common/api/publishing';
import { startFakeMastodon } from '../../dev/fake-mastodon';
import { createApiClient } from '../support/api-client';
import { createStoredEntry } from '../support/publishing';
import { startTestServer } from '../support/server';

let server;
let mastodon;

beforeAll(async () => {
	mastodon = await startFakeMastodon();
	server = await startTestServer({ overrides: { outboundNetwork: mastodon.network } });
});
afterAll(() => Promise.all([server.close(), mastodon.close()]));

async function createEntry() {
	const client = createApiClient(server.url, (await server.createAccount()).token);
	return { client, ...(await createStoredEntry(client)) };
}

function readPublic(path, headers = {}) {
	return createApiClient(server.url).sendRequest('GET', path, undefined, {
		accept: 'text/html',
		...headers,
	});
}

function listElements(node) {
	const attributes = Object.fromEntries(
		(node.attrs ?? []).map(({ name, value }) => [name, value]),
	);
	return [
		{ ...attributes, tagName: node.tagName },
		...(node.childNodes ?? []).flatMap(listElements),
	];
}

it('shows markup as text everywhere, requests nothing outside, and drops coordinates', async () => {
	const entry = await createEntry();
	const markup = '"></title><script>alert(1)</script>';
	const { body } = await entry.publishPage({
		text: `# ${markup}\n\n[a](javascript:x) ![](https://example.org/a.png) \0 \ud800\n\n![${markup}](photo:${entry.photo.id})`,
		placeName: markup,
		timeZone: markup,
		weather: { tempC: 12, weatherCode: markup, weatherSource: 'manual', lat: 38.7251 },
		lat: 38.7251,
		photos: [entry.photo],
	});
	const { status, bytes, headers } = await readPublic(`/p/${body.slug}`);
	const html = String(bytes);
	const elements = listElements(parse(html));
	expect(status).toBe(200);
	expect(html).not.toMatch(new RegExp(`<script|38\\.72|${entry.photo.id}|${entry.id}`));
	expect(html).toContain('<bdi>&quot;&gt;&lt;/title&gt;&lt;script&gt;');
	expect(elements.filter(({ src }) => src)).toEqual([
		{
			tagName: 'img',
			src: `/p/${body.slug}/photos/1`,
			width: '1280',
			height: '960',
			alt: markup,
		},
	]);
	expect(elements.filter(({ href }) => href?.startsWith('javascript'))).toEqual([]);
	expect(elements.find(({ property }) => property === 'og:description').content).toContain(
		'<script>alert(1)</script>',
	);
	expect(elements.find(({ name }) => name === 'robots').content).toContain('noindex');
	expect(headers.get('content-security-policy')).toMatch(
		/^default-src 'none'; style-src 'sha256-/,
	);
	expect(headers.get('cache-control')).toBe('no-store');
	expect(JSON.stringify((await server.pool.query('TABLE publications')).rows)).not.toContain(
		'38.72',
	);
});

it("dates the page in the entry's zone and serves each font from this server", async () => {
	const entry = await createEntry();
	for (const [fontFamily, fontCount] of Object.entries({
		system: 2,
		serif: 6,
		'open-sans': 6,
		roboto: 6,
	})) {
		const { body } = await entry.publishPage({
			fontFamily,
			locale: { languageTag: 'en-GB', usesFahrenheit: false },
		});
		const html = String(
			(await readPublic(`/p/${body.slug}`, { 'accept-encoding': 'identity' })).bytes,
		);
		expect(html).toContain('<title>4 May 2026</title>');
		const fonts = await Promise.all(
			[...html.matchAll(/url\("(.+?)"\)/g)].map(([, path]) => readPublic(path)),
		);
		expect(fonts.map(({ headers }) => headers.get('content-type'))).toEqual(
			Array(fontCount).fill('font/ttf'),
		);
	}
});

it('gives one 404 for a removed, unknown or malformed slug, and logs no slug', async () => {
	const entry = await createEntry();
	const { slug } = (await entry.publishPage()).body;
	await readPublic(`/p/${slug}`);
	await entry.removePage();
	const expected = String((await readPublic(`/p/${slug}`)).bytes);
	expect(expected).toContain('Page not found');
	const suffixes = ['%zz', '%00', '/', '/photos/x', '/photos/99999999999', 'x'.repeat(500)];
	for (const path of [
		'',
		'AAAAAAAAAA',
		'%3Cscript%3E',
		...suffixes.map((suffix) => slug + suffix),
	]) {
		const { status, bytes } = await readPublic(`/p/${path}`);
		expect([status, String(bytes)], path).toEqual([404, expected]);
	}
	expect(server.getLog()).toContain('GET /p/:slug');
	expect(server.getLog()).not.toContain(slug);
});

it('leaves no photo file after an update, a refusal, unpublishing or either deletion', async () => {
	const initialFiles = await server.listPhotoFiles();
	const removals = [
		async (entry) => [
			await entry.publishPage(),
			await entry.publishPage({ photos: [{ ...entry.photo, id: entry.id }] }),
		],
		(entry) => entry.removePage(),
		(entry) => entry.deleteEntry().then(server.runMaintenance),
		(entry) => entry.client.sendRequest('DELETE', '/account'),
	];
	for (const removePhoto of removals) {
		const entry = await createEntry();
		await entry.publishPage({ photos: [entry.photo] });
		expect(await server.listPhotoFiles()).toHaveLength(initialFiles.length + 1);
		await removePhoto(entry);
		await server.context.backgroundTasks.waitUntilIdle();
		expect(await server.listPhotoFiles()).toEqual(initialFiles);
	}
});

it('asks the network at most every 6 hours and keeps the last counts when it fails', async () => {
	const entry = await createEntry();
	const status = { id: '1', visibility: 'public', favourites_count: 3, reblogs_count: 0 };
	mastodon.state.statuses.push(status);
	await entry.registerPost('https://mastodon.test/@writer/1');
	await Promise.all(range(5).map(entry.getStats));
	status.favourites_count = 9;
	server.advanceClock(STATS_REFRESH_INTERVAL_MS - 600_000);
	expect(await entry.getStats()).toMatchObject({ views: null, likes: 3, shares: 0 });
	expect(mastodon.state.statusReadCount).toBe(1);

	mastodon.state.failureStatus = 503;
	server.advanceClock(600_000);
	expect((await entry.getStats()).likes).toBe(3);
	mastodon.state.failureStatus = null;
	expect((await entry.getStats()).likes).toBe(3);
	server.advanceClock(STATS_REFRESH_INTERVAL_MS);
	expect((await entry.getStats()).likes).toBe(9);
	expect(server.getLog()).not.toContain('mastodon.test');
});

it('limits the posts of an entry', async () => {
	const entry = await createEntry();
	const responses = await Promise.all(
		range(MAX_REGISTERED_POSTS + 1).map(() => entry.registerPost('https://network.test/1')),
	);
	expect(responses.filter(({ status }) => status !== 204)).toMatchObject([{ status: 413 }]);
});
