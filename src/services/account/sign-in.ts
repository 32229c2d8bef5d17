import { z } from 'zod';

import { UserError } from '@/errors/user-error';
import type { SecretStore } from '@/platform/secret-store/types';
import {
	type LoginRequest,
	type MagicLinkRequest,
	magicLinkResponseSchema,
	sessionResponseSchema,
	type VerifyRequest,
} from '@common/api/auth';
import { MAGIC_LINK_LIFETIME_MS } from '@common/api/limits';

import { createApiClient } from '../api/api-client';
import { getDeviceValue, writeDeviceValue } from '../device-values';
import { writeEncryptionState } from '../encryption/encryption-state';
import type { Journal } from '../journal';
import { writeSyncReset } from '../sync/reset';
import {
	ACCOUNT,
	type Account,
	HAS_LAUNCHED,
	LINK_REQUEST_SECRET_NAME,
	TOKEN_SECRET_NAME,
} from './account-values';

const linkRequestSchema = z.object({
	serverUrl: z.string(),
	email: z.string(),
	requestSecret: z.string(),
	requestedAt: z.number(),
});

export type LinkRequest = z.infer<typeof linkRequestSchema>;
export type LinkProof = Pick<VerifyRequest, 'token' | 'verificationCode'>;

export interface SignInContext {
	readonly journal: Journal;
	readonly secretStore: SecretStore;
	readonly deviceName: string;
	readonly platform: MagicLinkRequest['platform'];
}

export class OtherAccountError extends UserError {
	override name = 'OtherAccountError';

	constructor({ email }: Account) {
		super(
			`This device holds the journal of ${email}. Sign in to that account, or erase this device first.`,
		);
	}
}

/** A server can move to a new address, and an emptied one gives the same person a new id. */
function isSameOwner(owner: Account, account: Account): boolean {
	return (
		owner.userId === account.userId ||
		(owner.serverUrl === account.serverUrl && owner.email === account.email)
	);
}

function postAnonymously<Body>(
	serverUrl: string,
	path: string,
	body: unknown,
	schema: z.ZodType<Body>,
): Promise<Body> {
	const api = createApiClient(() => ({ serverUrl, token: null }));
	return api.requestJson({ method: 'POST', path, body, isAnonymous: true }, schema);
}

async function openSession(
	{ journal, secretStore, deviceName }: SignInContext,
	serverUrl: string,
	path: string,
	body: LoginRequest | VerifyRequest,
): Promise<void> {
	const { token, user } = await postAnonymously(
		serverUrl,
		path,
		{ ...body, deviceName },
		sessionResponseSchema,
	);
	const account = { serverUrl, userId: user.id, email: user.email };
	const owner = await getDeviceValue(journal, ACCOUNT);
	await secretStore.deleteSecret(LINK_REQUEST_SECRET_NAME);
	if (owner && !isSameOwner(owner, account)) {
		const api = createApiClient(() => ({ serverUrl, token }));
		await Promise.allSettled([api.sendRequest({ method: 'POST', path: '/auth/logout' })]);
		throw new OtherAccountError(owner);
	}

	await secretStore.setSecret(TOKEN_SECRET_NAME, token);
	await journal.database.write(async (transaction) => {
		writeDeviceValue(journal, transaction, ACCOUNT, account);
		writeDeviceValue(journal, transaction, HAS_LAUNCHED, true);
		await writeEncryptionState(journal, transaction, {
			...(owner?.userId !== user.id && { isOfferOpen: true }),
			...(user.keyId && { requiredKeyId: user.keyId }),
		});
		if (owner && owner.userId !== user.id) await writeSyncReset(journal, transaction);
	});
}

export function signInWithPassword(
	context: SignInContext,
	serverUrl: string,
	credentials: LoginRequest,
): Promise<void> {
	return openSession(context, serverUrl, '/auth/login', credentials);
}

/** The request is stored, because the link opens in a new tab or a relaunched app. */
export async function requestMagicLink(
	{ journal, secretStore, platform }: SignInContext,
	serverUrl: string,
	email: string,
): Promise<LinkRequest> {
	const { requestSecret } = await postAnonymously(
		serverUrl,
		'/auth/magic',
		{ email, platform },
		magicLinkResponseSchema,
	);
	const request = { serverUrl, email, requestSecret, requestedAt: journal.getTime() };
	await secretStore.setSecret(LINK_REQUEST_SECRET_NAME, JSON.stringify(request));
	return request;
}

/** The latest request, unless its link has expired. */
export async function loadLinkRequest({
	journal,
	secretStore,
}: SignInContext): Promise<LinkRequest | null> {
	const json = await secretStore.getSecret(LINK_REQUEST_SECRET_NAME);
	const request = json === null ? null : linkRequestSchema.parse(JSON.parse(json));
	return request && journal.getTime() - request.requestedAt < MAGIC_LINK_LIFETIME_MS
		? request
		: null;
}

export async function signInWithLink(context: SignInContext, proof: LinkProof): Promise<void> {
	const request = await loadLinkRequest(context);
	if (!request) {
		throw new UserError(
			'That email has expired, or was asked for on another device or browser. Enter its code there, or ask for a new link here.',
		);
	}
	const { serverUrl, requestSecret } = request;
	await openSession(context, serverUrl, '/auth/magic/verify', { requestSecret, ...proof });
}
