import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { openS3Store } from '../../server/photo-store/s3-store';
import { defineContract } from '../contract/contract';
import { definePhotoStoreContract } from '../contract/photo-store-contract';
import { startServerTarget } from '../contract/target';
import { startSeaweedFs } from './seaweedfs';

let seaweedFs: Awaited<ReturnType<typeof startSeaweedFs>>;

beforeAll(async () => {
	seaweedFs = await startSeaweedFs();
});
afterAll(() => seaweedFs?.stop());

const getVariables = () => ({
	PHOTO_DIRECTORY: '',
	S3_ENDPOINT: seaweedFs.config.endpoint,
	S3_BUCKET: seaweedFs.config.bucket,
	S3_ACCESS_KEY_ID: seaweedFs.config.accessKeyId,
	S3_SECRET_ACCESS_KEY: seaweedFs.config.secretAccessKey,
});

describe('S3 store', () => {
	definePhotoStoreContract(() => openS3Store(seaweedFs.config));

	it('stops the server from starting with wrong credentials', async () => {
		const start = startServerTarget({ ...getVariables(), S3_SECRET_ACCESS_KEY: 'wrong' });
		await expect(start).rejects.toThrow('S3_BUCKET is unusable');
	});
});

describe('server with the S3 store', () => defineContract(() => startServerTarget(getVariables())));
