import fc from 'fast-check';
import { expect, it } from 'vitest';

import { errorResponseSchema } from '../../common/api/errors';
import { createRecordWrite } from '../support/api-client';
import { signIn } from './target';
import type { ContractTarget } from './target';

const WRITE = createRecordWrite({ id: '00000000-0000-4000-8000-000000000001' });

export function defineValidationContract(target: ContractTarget): void {
	it.each([
		['POST /auth/login', 'email', { email: 'no address', password: 'x' }],
		['POST /auth/login', 'password', { email: 'a@example.com' }],
		['POST /auth/login', 'body', '{"email":'],
		['POST /auth/magic', 'email', { email: 'a@example.com\r\nBcc: b@example.com' }],
		['POST /auth/magic', 'body', undefined],
		['POST /auth/magic/verify', 'token', { requestSecret: 'x' }],
		[
			'POST /auth/magic/verify',
			'verificationCode',
			{ requestSecret: 'x', verificationCode: '12' },
		],
		['PUT /account/password', 'password', { password: 'short' }],
		['DELETE /account/devices/1', 'id', undefined],
		['POST /account/key', 'wrappedKey', { keyId: 'key', wrappedKey: '\0' }],
		['GET /sync?since=yesterday', 'since', undefined],
		['GET /sync?timeoutSeconds=3600', 'timeoutSeconds', undefined],
		['GET /sync?knownWriteIds=a,b', 'knownWriteIds.0', undefined],
		['POST /sync', 'records', { records: [WRITE, WRITE] }],
		['POST /sync', 'records.1.id', { records: [WRITE, { ...WRITE, id: '1' }] }],
		['PUT /entries/1', 'id', WRITE],
		[`PUT /entries/${WRITE.id}`, 'baseUpdatedAt', { ...WRITE, baseUpdatedAt: 1e30 }],
		['POST /photos?photoId=../a', 'photoId', undefined],
		[`GET /photos/${WRITE.id}/huge`, 'variant', undefined],
		['POST /photos/lookup', 'photoIds', { photoIds: WRITE.id }],
	])('answers %s with a 400 that names %s', async (route, field, body) => {
		const [method, path] = route.split(' ');
		const response = await (await signIn(target)).sendRequest(method, path, body);
		expect(response.status).toBe(400);
		expect(errorResponseSchema.parse(response.body).error.field).toBe(field);
	});

	it('answers an unknown content type with 415', async () => {
		const headers = { 'content-type': 'application/xml' };
		const response = await (await signIn(target)).sendRequest('POST', '/sync', '<a/>', headers);
		expect([response.status, response.body.error.field]).toEqual([415, 'content-type']);
	});

	it('answers no value of a record field with a 5xx', async () => {
		const device = await signIn(target);
		const values = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.maxSafeInteger());
		await fc.assert(
			fc.asyncProperty(
				fc.constantFrom(...Object.keys(WRITE)),
				values,
				async (field, value) => {
					const { status } = await device.pushRecords([
						createRecordWrite({ [field]: value }),
					]);
					expect([200, 400]).toContain(status);
				},
			),
			{ seed: 1, numRuns: 80 },
		);
	});
}
