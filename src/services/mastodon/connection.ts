import { toBase64url } from '@exodus/bytes/base64.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { noop } from 'es-toolkit/function/noop';
import { z, type ZodType } from 'zod';

import { UserError } from '@/errors/user-error';
import type { SecretStore } from '@/platform/secret-store/types';

import { setDeviceValue } from '../device-values';
import type { Journal } from '../journal';
import {
	MASTODON_ACCOUNT,
	MASTODON_REQUEST_SECRET_NAME,
	MASTODON_TOKEN_SECRET_NAME,
} from '../publishing/sharing-values';
import { fetchInstance } from './instance';
import { requestMastodon } from './mastodon-request';

/** `read:accounts` gives the account's name; the narrower `profile` needs Mastodon 4.3. */
const SCOPES = 'read:accounts write:media write:statuses';

export interface MastodonContext {
	readonly journal: Journal;
	readonly secretStore: SecretStore;
}

/** The query of the redirect that ends an authorization. A denial has no `code`. */
export interface AuthorizationResponse {
	readonly state: string;
	readonly code?: string;
}

const clientSchema = z.object({ client_id: z.string(), client_secret: z.string() });
const registrationSchema = z.object({ origin: z.string(), client: clientSchema });
const credentialsSchema = registrationSchema.extend({ accessToken: z.string() });
const authorizationRequestSchema = registrationSchema.extend({
	redirectUri: z.string(),
	state: z.string(),
	codeVerifier: z.string(),
	entryId: z.string().optional(),
});

type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;

async function readSecret<Value>(secretStore: SecretStore, name: string, schema: ZodType<Value>) {
	return schema.safeParse(JSON.parse((await secretStore.getSecret(name)) ?? 'null')).data;
}

export function loadCredentials(secretStore: SecretStore) {
	return readSecret(secretStore, MASTODON_TOKEN_SECRET_NAME, credentialsSchema);
}

/**
 * Registers the app with the host and returns the address of its consent page. The request is
 * stored, because the app can be reloaded, locked or ended before the writer returns.
 */
export async function beginAuthorization(
	{ journal, secretStore }: MastodonContext,
	target: Pick<AuthorizationRequest, 'origin' | 'redirectUri' | 'entryId'>,
): Promise<string> {
	const { origin, redirectUri } = target;
	await fetchInstance(origin);
	const body = { client_name: 'Yestern', redirect_uris: redirectUri, scopes: SCOPES };
	const client = await requestMastodon({ origin }, { path: '/api/v1/apps', body }, clientSchema);
	const state = journal.generateId();
	const codeVerifier = journal.generateId() + journal.generateId();
	const request: AuthorizationRequest = { ...target, client, state, codeVerifier };
	await secretStore.setSecret(MASTODON_REQUEST_SECRET_NAME, JSON.stringify(request));
	const query = new URLSearchParams({
		response_type: 'code',
		client_id: client.client_id,
		redirect_uri: redirectUri,
		scope: SCOPES,
		state,
		code_challenge: toBase64url(sha256(new TextEncoder().encode(codeVerifier))),
		code_challenge_method: 'S256',
	});
	return `${origin}/oauth/authorize?${query}`;
}

/** Stores the token, and returns the `entryId` that `beginAuthorization` was given. */
export async function completeAuthorization(
	{ journal, secretStore }: MastodonContext,
	{ state, code }: AuthorizationResponse,
): Promise<string | null> {
	const request = await readSecret(
		secretStore,
		MASTODON_REQUEST_SECRET_NAME,
		authorizationRequestSchema,
	);
	if (request?.state !== state)
		throw new UserError('That sign-in has expired. Please connect again.');
	if (!code) throw new UserError('Mastodon wasn’t connected, because access was declined.');
	const { origin, client } = request;
	const body = {
		...client,
		grant_type: 'authorization_code',
		code,
		redirect_uri: request.redirectUri,
		code_verifier: request.codeVerifier,
	};
	const { domain, limits } = await fetchInstance(origin);
	const token = await requestMastodon(
		{ origin },
		{ path: '/oauth/token', body },
		z.object({ access_token: z.string() }),
	);
	const credentials = { origin, client, accessToken: token.access_token };
	const { username } = await requestMastodon(
		credentials,
		{ path: '/api/v1/accounts/verify_credentials' },
		z.object({ username: z.string() }),
	);
	await secretStore.setSecret(MASTODON_TOKEN_SECRET_NAME, JSON.stringify(credentials));
	await secretStore.deleteSecret(MASTODON_REQUEST_SECRET_NAME);
	await setDeviceValue(journal, MASTODON_ACCOUNT, {
		origin,
		limits,
		handle: `@${username}@${domain}`,
	});
	return request.entryId ?? null;
}

/** Removes the token from this device without revoking it. */
export async function removeConnection({ journal, secretStore }: MastodonContext): Promise<void> {
	await secretStore.deleteSecret(MASTODON_TOKEN_SECRET_NAME);
	await setDeviceValue(journal, MASTODON_ACCOUNT, null);
}

function revokeToken({ origin, client, accessToken }: z.infer<typeof credentialsSchema>) {
	return requestMastodon(
		{ origin },
		{ path: '/oauth/revoke', body: { ...client, token: accessToken } },
		z.object({}),
	);
}

/** For an erase, which must work offline: the secrets go first, and the revocation may fail. */
export async function eraseMastodonSecrets(secretStore: SecretStore): Promise<void> {
	const credentials = await loadCredentials(secretStore).catch(noop);
	await secretStore.deleteSecret(MASTODON_TOKEN_SECRET_NAME);
	await secretStore.deleteSecret(MASTODON_REQUEST_SECRET_NAME);
	if (credentials) await revokeToken(credentials).catch(noop);
}

/** Revokes the token. If the host does not confirm that, it rejects and keeps the connection. */
export async function disconnectMastodon(context: MastodonContext): Promise<void> {
	const credentials = await loadCredentials(context.secretStore);
	if (credentials) await revokeToken(credentials);
	await removeConnection(context);
}
