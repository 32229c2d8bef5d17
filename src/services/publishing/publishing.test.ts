import fc from 'fast-check';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { startFakeApiServer } from '../../../test/fake-api/http-server';
import { addTestEntry, openTestJournal } from '../../../test/support/journal';
import { createTestPhotoLibrary } from '../../../test/support/photos';
import { createApiClient } from '../api/api-client';
import { getDeviceValue } from '../device-values';
import { loadEntry, updateEntries } from '../entry/entry-store';
import {
	attachPhotos,
	moveToTrash,
	purgeFromTrash,
	replaceEntryText,
	restoreFromTrash,
	setEntryFields,
} from '../entry/entry-updates';
import { deleteRecord } from '../record/record-type';
import { createSyncSession } from '../sync/sync-session';
import { synchronizeRecords } from '../sync/synchronize';
import { releaseDeletedEntries } from './deleted-entries';
import { refreshKnownPages, sendPageRemovals, unpublishEntry } from './known-pages';
import { isPageOutdated } from './page-content';
import { composePostText, countPostCharacters, createPostExcerpt } from './post-text';
import { publishEntry } from './publish-entry';
import { KNOWN_PAGES, POST_DRAFTS, updateDeviceValue } from './sharing-values';
import { addPostLink, fetchEntryStats, listEntryPosts, postLinkSchema } from './social-posts';

const TEXT = 'Confidential harbour';
const STATUS_URL = 'https://mastodon.test/@writer/1';
const LIMITS = { maxCharacters: 100, charactersPerUrl: 23 };
const offlineApi = createApiClient(() => ({ serverUrl: null, token: null }));

let server;
beforeAll(async () => void (server = await startFakeApiServer()));
afterAll(() => server.close());

async function openDevice(token) {
	const journal = await openTestJournal();
	const api = createApiClient(() => ({ serverUrl: server.url, token }));
	return {
		journal,
		api,
		runSync: () => synchronizeRecords(createSyncSession({ journal, api, cipher: null })),
	};
}

async function createPublishedEntry() {
	const { token } = await server.createAccount();
	const device = await openDevice(token);
	const { journal, api } = device;
	const id = await addTestEntry(journal, TEXT, {
		place: { placeName: 'Bristol', placeId: null },
		tags: ['private-tag'],
	});
	await device.runSync();
	const publishPage = async () =>
		publishEntry(createTestPhotoLibrary(journal), api, await loadEntry(journal, id), {
			hasPlace: false,
			hasWeather: false,
			appearance: {},
		});
	return { ...device, token, id, publishPage, page: await publishPage() };
}

it('offers an update on every device, only after a change to what the page shows', async () => {
	const { token, id, page } = await createPublishedEntry();
	expect(await (await fetch(page.url)).text()).not.toMatch(/Bristol|private-tag/);
	const { journal, api, runSync } = await openDevice(token);
	await runSync();
	await refreshKnownPages(journal, api);
	const [knownPage] = await getDeviceValue(journal, KNOWN_PAGES);
	await updateEntries(
		journal,
		[id],
		setEntryFields({ starred: true, place: { placeName: 'Bath', placeId: null } }),
	);
	expect(isPageOutdated(await loadEntry(journal, id), knownPage)).toBe(false);
	await updateEntries(journal, [id], replaceEntryText('Edited', [TEXT]));
	expect(isPageOutdated(await loadEntry(journal, id), knownPage)).toBe(true);
});

it('still withdraws the link of an entry that was deleted and restored offline', async () => {
	const { journal, api, id, page, publishPage } = await createPublishedEntry();
	await updateEntries(journal, [id], moveToTrash);
	await releaseDeletedEntries(journal, new Set([id]));
	await expect(sendPageRemovals(journal, offlineApi)).rejects.toThrow();
	await updateEntries(journal, [id], restoreFromTrash);
	await refreshKnownPages(journal, api);
	expect(await getDeviceValue(journal, KNOWN_PAGES)).toMatchObject([{ removal: 'delayed' }]);
	expect((await publishPage()).url).not.toBe(page.url);
	expect((await fetch(page.url)).status).toBe(404);
});

it('removes again an unpublished page that a server restore brings back, but not a new page', async () => {
	const { token, id, page, publishPage, ...publisher } = await createPublishedEntry();
	const observer = await openDevice(token);
	await refreshKnownPages(observer.journal, observer.api);
	await unpublishEntry(publisher.journal, publisher.api, id);
	const newPage = await publishPage();
	for (const { journal, api } of [publisher, observer]) {
		await refreshKnownPages(journal, api);
		await sendPageRemovals(journal, api);
		expect((await fetch(newPage.url)).status).toBe(200);

		const restoredApi = {
			requestJson: async () => ({ publications: [page] }),
			sendRequest: vi.fn(),
		};
		await refreshKnownPages(journal, restoredApi);
		await sendPageRemovals(journal, restoredApi);
		expect(restoredApi.sendRequest.mock.calls).toEqual([
			[{ method: 'DELETE', path: `/entries/${id}/publish` }],
		]);
	}
});

it('refuses to publish while a photo is missing', async () => {
	const { journal, id, publishPage } = await createPublishedEntry();
	await updateEntries(
		journal,
		[id],
		attachPhotos([{ id: journal.generateId(), width: 4, height: 3, exif: {} }]),
	);
	await expect(publishPage()).rejects.toThrow('isn’t on this device yet');
});

it('keeps no text, draft or link of an entry that is deleted for good', async () => {
	const { journal, api, id, page } = await createPublishedEntry();
	await addPostLink(journal, id, STATUS_URL);
	await updateDeviceValue(journal, POST_DRAFTS, () => ({
		[id]: { id, text: TEXT, hasPageLink: false, photoIds: [], visibility: 'public' },
	}));
	await updateEntries(journal, [id], moveToTrash, purgeFromTrash);
	await releaseDeletedEntries(journal);
	await sendPageRemovals(journal, api);
	const rows = await journal.database.orm.values(
		'select state from record_states union all select value from device_values',
	);
	expect(JSON.stringify(rows)).toContain('social-post');
	expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${TEXT}|mastodon.test|${page.slug}`));
});

it('syncs every link, and registers only Mastodon posts until they are removed', async () => {
	const { journal, api, token, id, runSync } = await createPublishedEntry();
	for (const url of [STATUS_URL, STATUS_URL, 'https://www.network.test/1'])
		await addPostLink(journal, id, url);
	const { posts } = await fetchEntryStats(journal, api, id);
	expect(posts).toMatchObject([{ url: STATUS_URL, likes: null }]);
	await runSync();
	const second = await openDevice(token);
	await second.runSync();
	expect((await listEntryPosts(second.journal, id)).map(({ network }) => network).sort()).toEqual(
		['Mastodon', 'network.test'],
	);
	await deleteRecord(journal, posts[0].id);
	expect((await fetchEntryStats(journal, api, id)).posts).toEqual([]);
});

it.each([
	[' Look at this: HTTPS://Network.test/a?b=1 \n', 'https://network.test/a?b=1'],
	['network.test/a', 'https://network.test/a'],
	['javascript:alert(1)', undefined],
	['mailto:writer@network.test', undefined],
	['not a link', undefined],
	['', undefined],
])('reads the pasted link %j', (input, expected) => {
	expect(postLinkSchema.safeParse(input).data).toBe(expected);
});

it('counts a link as fixed, a mention without its host, and an emoji once', () => {
	expect(
		countPostCharacters(`🌊 @ann@far.test https://network.test/${'a'.repeat(90)}.`, LIMITS),
	).toBe(31);
});

it('cuts an excerpt that fits with the link and splits no character', () => {
	const word = fc.oneof(
		fc.string({ unit: 'grapheme' }),
		fc.constantFrom('http://a.test', '**bold**', '\n\n', '東'.repeat(80)),
	);
	fc.assert(
		fc.property(fc.array(word, { size: 'medium' }), (words) => {
			const text = composePostText(
				{ text: createPostExcerpt(words.join(' '), LIMITS), hasPageLink: true },
				STATUS_URL,
			);
			return text.isWellFormed() && countPostCharacters(text, LIMITS) <= LIMITS.maxCharacters;
		}),
		{ seed: 7 },
	);
});
