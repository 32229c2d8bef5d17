import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import * as limits from '../../common/api/limits';
import { createRecordWrite } from '../support/api-client';
import { createJpegBytes } from '../support/jpeg-bytes';
import { beginUpload, setUpBuiltServer } from './built-server-fixture';

const fixture = setUpBuiltServer();

type Device = Awaited<ReturnType<typeof fixture.signIn>>;
type Sender = (device: Device, size: number) => Promise<{ status?: number }>;

const generateIds = (count: number) => range(count).map(() => randomUUID());
const putRecord = (device: Device, fields: object) =>
	device.sendRequest('PUT', `/entries/${randomUUID()}`, createRecordWrite(fields));

const SENDERS: Partial<Record<keyof typeof limits, Sender>> = {
	MAX_PAYLOAD_BYTES: (device, size) => putRecord(device, { payload: 'x'.repeat(size) }),
	MAX_TOMBSTONE_BYTES: (device, size) => putRecord(device, { tombstone: 'x'.repeat(size) }),
	MAX_RECORD_PHOTOS: (device, size) => putRecord(device, { photoIds: generateIds(size) }),
	MAX_PUSH_RECORDS: (device, size) =>
		device.pushRecords(range(size).map(() => createRecordWrite())),
	MAX_PULL_ROWS: (device, size) => device.pullRecords({ limit: String(size) }),
	MAX_KNOWN_WRITE_IDS: (device, size) =>
		device.pullRecords({ knownWriteIds: generateIds(size).join() }),
	MAX_PHOTO_LOOKUP_IDS: (device, size) =>
		device.sendRequest('POST', '/photos/lookup', { photoIds: generateIds(size) }),
	MAX_PASSWORD_LENGTH: (device, size) =>
		device.sendRequest('PUT', '/account/password', { password: 'x'.repeat(size) }),
	async MAX_PHOTO_UPLOAD_BYTES(device, size) {
		const bytes = Buffer.concat([createJpegBytes()], size);
		const upload = beginUpload(fixture.server.url, device.token, randomUUID(), bytes);
		upload.finish();
		return { status: await upload.status.finally(upload.abort) };
	},
};

it.each(Object.entries(SENDERS))(
	'accepts %s, and refuses one more and four times as much',
	async (name, send) => {
		const device = await fixture.signIn();
		const limit = limits[name];
		expect((await send(device, limit + 1)).status).toBeOneOf([400, 413]);
		expect((await send(device, limit * 4)).status).toBeOneOf([400, 413]);
		expect((await send(device, limit)).status).toBeOneOf([200, 204]);
	},
);

it('refuses a megabyte on a route that needs no token, and names the limit', async () => {
	const { sendRequest } = await fixture.signIn();
	const { body } = await sendRequest('POST', '/auth/login', { email: 'x'.repeat(1_000_000) });
	expect(body.error).toEqual({
		code: 'too_large',
		field: 'body',
		message: 'body exceeds 65536 bytes',
	});
});

it('refuses millions of invalid list items without running out of memory', async () => {
	const device = await fixture.signIn();
	const items = Array(2_000_000).fill(0);
	expect((await device.pushRecords(items)).body.error.field).toBe('records');
	expect((await putRecord(device, { photoIds: items })).body.error.field).toBe('photoIds');
	const records = range(1000).map(() => createRecordWrite({ photoIds: items.slice(0, 2000) }));
	expect((await device.pushRecords(records)).body.error.field).toBe('records.0.photoIds');
});
