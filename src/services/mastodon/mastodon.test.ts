import { afterEach, beforeEach, expect, it } from 'vitest';

import { startFakeMastodon } from '../../../dev/fake-mastodon';
import { openTestJournal } from '../../../test/support/journal';
import { createMemorySecretStore } from '../../../test/support/memory-secret-store';
import { getDeviceValue } from '../device-values';
import { MASTODON_ACCOUNT } from '../publishing/sharing-values';
import { listEntryPosts } from '../publishing/social-posts';
import {
	beginAuthorization,
	completeAuthorization,
	eraseMastodonSecrets,
	disconnectMastodon,
} from './connection';
import { mastodonOriginSchema } from './instance';
import { postStatus } from './post-status';

let mastodon;
let context;
let secrets;

beforeEach(async () => {
	mastodon = await startFakeMastodon();
	secrets = new Map();
	context = { journal: await openTestJournal(), secretStore: createMemorySecretStore(secrets) };
});
afterEach(() => mastodon.close());

async function requestConsent() {
	const url = await beginAuthorization(context, {
		origin: mastodon.url,
		redirectUri: 'yestern://settings/mastodon',
	});
	const [, code, state] = /code=([\w-]+)&amp;state=([\w-]+)/.exec(
		await (await fetch(url)).text(),
	);
	return { code, state };
}

function createStatus(visibility = 'public') {
	return {
		id: context.journal.generateId(),
		entryId: 'entry',
		text: 'Hello',
		photoIds: [],
		visibility,
	};
}

it.each([
	[' Example.Social ', 'https://example.social'],
	['@you@example.social', 'https://example.social'],
	['example.social/@you', 'https://example.social'],
	['https://example.social/@you/1', 'https://example.social'],
	['http://example.social', undefined],
	['two words', undefined],
	['', undefined],
])('reads the server address %j', (input, expected) => {
	expect(mastodonOriginSchema.safeParse(input).data).toBe(expected);
});

it('connects only with its own state and an approval', async () => {
	const { code, state } = await requestConsent();
	await expect(completeAuthorization(context, { code, state: 'other' })).rejects.toThrow(
		'expired',
	);
	await expect(completeAuthorization(context, { state })).rejects.toThrow('declined');
	expect(mastodon.state.tokens.size).toBe(0);
	await completeAuthorization(context, { code, state });
	expect(await getDeviceValue(context.journal, MASTODON_ACCOUNT)).toMatchObject({
		handle: '@writer@mastodon.test',
		limits: { maxCharacters: 300 },
	});
});

it('names the cause of a failure, and a repeat posts once', async () => {
	await completeAuthorization(context, await requestConsent());
	const status = createStatus('private');
	for (const [failureStatus, expected] of [
		[429, 'Try again in 5 minutes'],
		[503, 'isn’t available right now'],
	]) {
		mastodon.state.failureStatus = failureStatus;
		await expect(postStatus(context, status)).rejects.toThrow(expected);
		await expect(disconnectMastodon(context)).rejects.toThrow(expected);
	}
	mastodon.state.failureStatus = null;
	await expect(postStatus(context, { ...status, text: 'x'.repeat(301) })).rejects.toThrow(
		'character limit of 300',
	);
	await postStatus(context, status);
	await postStatus(context, status);
	expect(mastodon.state.statuses).toHaveLength(1);
	expect(await listEntryPosts(context.journal, 'entry')).toMatchObject([
		{ network: 'Mastodon', hasPublicCounts: false },
	]);
});

it('drops a token that was revoked on the host', async () => {
	await completeAuthorization(context, await requestConsent());
	mastodon.state.tokens.clear();
	await expect(postStatus(context, createStatus())).rejects.toThrow('Connect again');
	expect([secrets.size, await getDeviceValue(context.journal, MASTODON_ACCOUNT)]).toEqual([
		0,
		null,
	]);
});

it.each([
	[null, 0],
	[503, 1],
])('erases its token when the host fails with %s, leaving %i there', async (status, tokenCount) => {
	mastodon.state.tokens.clear();
	await completeAuthorization(context, await requestConsent());
	mastodon.state.failureStatus = status;
	await eraseMastodonSecrets(context.secretStore);
	expect([secrets.size, mastodon.state.tokens.size]).toEqual([0, tokenCount]);
});
