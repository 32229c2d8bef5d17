import { hash, randomUUID } from 'node:crypto';
import { connect } from 'node:net';

import fastifyCors from '@fastify/cors';
import fastifyMultipart from '@fastify/multipart';
import { fastify } from 'fastify';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { escapeHtml } from '../common/markdown/html';
import type { OutboundNetwork } from '../server/services/publishing/public-fetch';

/** The host in the fake's post links. `.test` is reserved, so no real server has it. */
export const FAKE_MASTODON_DOMAIN = 'mastodon.test';

const LIMITS = { max_characters: 300, max_media_attachments: 2, characters_reserved_per_url: 23 };

const fieldsSchema = z.record(z.string(), z.string());
const newStatusSchema = z.object({
	status: z.string(),
	media_ids: z.array(z.string()),
	visibility: z.enum(['public', 'unlisted', 'private', 'direct']),
});

type Fields = z.infer<typeof fieldsSchema>;

interface FakeStatus extends z.infer<typeof newStatusSchema> {
	readonly id: string;
	readonly uri: string;
	readonly url: string;
	readonly idempotencyKey: unknown;
	favourites_count: number;
	reblogs_count: number;
}

interface FakeState {
	/** The authorization request of each valid access token. */
	readonly tokens: Map<string, Fields>;
	readonly media: Map<string, { readonly bytes: Buffer; readonly description: unknown }>;
	readonly statuses: FakeStatus[];
	/** While set, every request fails with this HTTP status. */
	failureStatus: number | null;
	statusReadCount: number;
}

function assertRequest(condition: unknown, statusCode: number, message: string): asserts condition {
	if (!condition) throw Object.assign(new Error(message), { statusCode });
}

function registerOAuthRoutes(app: FastifyInstance, { tokens }: FakeState): void {
	const clients: Fields[] = [];
	const grants = new Map<string, Fields>();
	const isClient = ({ client_id, client_secret }: Fields) =>
		clients.some(
			(client) => client.client_id === client_id && client.client_secret === client_secret,
		);

	app.post('/api/v1/apps', async (request) => {
		const body = fieldsSchema.parse(request.body);
		assertRequest(body.client_name && body.redirect_uris, 422, 'Validation failed');
		const client = { ...body, client_id: randomUUID(), client_secret: randomUUID() };
		clients.push(client);
		return client;
	});
	app.get('/oauth/authorize', async (request, reply) => {
		const query = fieldsSchema.parse(request.query);
		const client = clients.find(({ client_id }) => client_id === query.client_id);
		assertRequest(client && client.redirect_uris === query.redirect_uri, 400, 'invalid_client');
		assertRequest(
			query.response_type === 'code' && client.scopes === query.scope,
			400,
			'invalid_scope',
		);
		const code = randomUUID();
		grants.set(code, query);
		const renderLink = (label: string, params: Fields) =>
			`<p><a href="${escapeHtml(`${query.redirect_uri}?${new URLSearchParams({ ...params, state: query.state ?? '' })}`)}">${label}</a>`;
		reply.type('text/html');
		return `<h1>Fake Mastodon</h1>${renderLink('Authorize', { code })}${renderLink('Deny', { error: 'access_denied' })}`;
	});
	app.post('/oauth/token', async (request) => {
		const { code = '', code_verifier = '', ...body } = fieldsSchema.parse(request.body);
		assertRequest(isClient(body), 401, 'invalid_client');
		const grant = grants.get(code);
		grants.delete(code);
		assertRequest(
			grant?.code_challenge === hash('sha256', code_verifier, 'base64url') &&
				grant.code_challenge_method === 'S256' &&
				grant.redirect_uri === body.redirect_uri &&
				body.grant_type === 'authorization_code',
			400,
			'invalid_grant',
		);
		const token = randomUUID();
		tokens.set(token, grant);
		return { access_token: token, token_type: 'Bearer', scope: grant.scope };
	});
	app.post('/oauth/revoke', async (request) => {
		const body = fieldsSchema.parse(request.body);
		assertRequest(isClient(body) && body.token, 403, 'unauthorized_client');
		tokens.delete(body.token);
		return {};
	});
}

function registerApiRoutes(app: FastifyInstance, state: FakeState): void {
	const { tokens, media, statuses } = state;
	function assertScope({ headers }: FastifyRequest, scope: string): void {
		const grant = tokens.get(headers.authorization?.replace('Bearer ', '') ?? '');
		assertRequest(grant, 401, 'The access token is invalid');
		assertRequest(
			grant.scope?.split(' ').includes(scope),
			403,
			'This action is outside the authorized scopes',
		);
	}

	app.get('/api/v2/instance', async () => ({
		domain: FAKE_MASTODON_DOMAIN,
		configuration: { statuses: LIMITS, media_attachments: { image_size_limit: 16_777_216 } },
	}));
	app.get('/api/v1/accounts/verify_credentials', async (request) => {
		assertScope(request, 'read:accounts');
		return { id: '1', username: 'writer', acct: 'writer' };
	});
	app.post('/api/v2/media', async (request) => {
		assertScope(request, 'write:media');
		let bytes: Buffer | undefined;
		let description: unknown;
		for await (const part of request.parts()) {
			if (part.type === 'field' && part.fieldname === 'description') description = part.value;
			if (part.type !== 'file') continue;
			bytes = await part.toBuffer();
			assertRequest(
				part.fieldname === 'file' && part.mimetype === 'image/jpeg',
				422,
				'Validation failed: File content type is invalid',
			);
		}
		assertRequest(bytes, 422, 'Validation failed: File is missing');
		const id = randomUUID();
		media.set(id, { bytes, description });
		return { id, type: 'image', url: `https://${FAKE_MASTODON_DOMAIN}/media/${id}` };
	});
	app.post('/api/v1/statuses', async (request) => {
		assertScope(request, 'write:statuses');
		const idempotencyKey = request.headers['idempotency-key'] ?? randomUUID();
		const duplicate = statuses.find((status) => status.idempotencyKey === idempotencyKey);
		if (duplicate) return duplicate;
		const body = newStatusSchema.parse(request.body);
		const countedText = body.status.replace(
			/https?:\/\/\S+/g,
			'x'.repeat(LIMITS.characters_reserved_per_url),
		);
		assertRequest(
			[...new Intl.Segmenter().segment(countedText)].length <= LIMITS.max_characters,
			422,
			`Validation failed: Text character limit of ${LIMITS.max_characters} exceeded`,
		);
		assertRequest(
			body.media_ids.length <= LIMITS.max_media_attachments &&
				body.media_ids.every((id) => media.has(id)),
			422,
			'Validation failed: Media is invalid',
		);
		const id = String(statuses.length + 1);
		const origin = `https://${FAKE_MASTODON_DOMAIN}`;
		const links = {
			url: `${origin}/@writer/${id}`,
			uri: `${origin}/users/writer/statuses/${id}`,
		};
		statuses.push({
			...body,
			...links,
			id,
			idempotencyKey,
			favourites_count: 0,
			reblogs_count: 0,
		});
		return statuses.at(-1);
	});
	app.get<{ Params: { id: string } }>('/api/v1/statuses/:id', async ({ params }) => {
		state.statusReadCount += 1;
		const status = statuses.find(({ id }) => id === params.id);
		assertRequest(
			status && ['public', 'unlisted'].includes(status.visibility),
			404,
			'Record not found',
		);
		return status;
	});
}

/** The documented Mastodon routes that Yestern calls, in memory on a loopback port. */
export async function startFakeMastodon(port = 0) {
	const state: FakeState = {
		tokens: new Map(),
		media: new Map(),
		statuses: [],
		failureStatus: null,
		statusReadCount: 0,
	};
	const app = fastify({ forceCloseConnections: true });
	app.setErrorHandler((error: Error & { statusCode?: number }, _request, reply) =>
		reply.status(error.statusCode ?? 422).send({ error: error.message }),
	);
	await app.register(fastifyCors, { exposedHeaders: ['x-ratelimit-reset'] });
	await app.register(fastifyMultipart, { limits: { fileSize: 16_777_216 } });
	app.addHook('preHandler', async (_request, reply) => {
		reply.header('x-ratelimit-reset', new Date(Date.now() + 5 * 60_000).toISOString());
		assertRequest(state.failureStatus === null, state.failureStatus ?? 500, 'Injected failure');
	});
	registerOAuthRoutes(app, state);
	registerApiRoutes(app, state);
	const url = await app.listen({ host: '127.0.0.1', port });
	/** Reports a public address for every host, and connects only to the fake. */
	const network: OutboundNetwork = {
		resolveHost: async () => [{ address: '1.2.3.4', family: 4 }],
		openConnection: () => connect(Number(new URL(url).port), '127.0.0.1'),
	};
	return { url, state, network, close: () => app.close() };
}
