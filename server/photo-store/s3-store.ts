import { Readable } from 'node:stream';

import { NoSuchKey, NotFound, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';

import type { S3Config } from '../config';
import type { PhotoStore } from './types';

function ignoreMissingObject(error: unknown): undefined {
	if (!(error instanceof NoSuchKey || error instanceof NotFound)) throw error;
}

export function createS3Client({ endpoint, region, accessKeyId, secretAccessKey }: S3Config): S3 {
	return new S3({
		endpoint,
		// With these three set, the SDK consults no instance metadata service.
		region,
		credentials: { accessKeyId, secretAccessKey },
		defaultsMode: 'standard',
		forcePathStyle: true,
		// Self-hosted stores differ in their support for the optional checksums.
		requestChecksumCalculation: 'WHEN_REQUIRED',
		responseChecksumValidation: 'WHEN_REQUIRED',
		requestHandler: { connectionTimeout: 30_000, socketTimeout: 60_000 },
	});
}

/** Rejects if the bucket does not exist or the credentials cannot reach it. */
export async function openS3Store(config: S3Config): Promise<PhotoStore> {
	const client = createS3Client(config);
	await client.headBucket({ Bucket: config.bucket });
	const getAddress = (storageKey: string) => ({ Bucket: config.bucket, Key: storageKey });
	return {
		async writeFile(storageKey, chunks) {
			const params = { ...getAddress(storageKey), Body: Readable.from(chunks) };
			await new Upload({ client, params, queueSize: 2 }).done();
		},
		async openFile(storageKey) {
			const response = await client
				.getObject(getAddress(storageKey))
				.catch(ignoreMissingObject);
			return response?.Body instanceof Readable ? response.Body : undefined;
		},
		async hasFile(storageKey) {
			const response = await client
				.headObject(getAddress(storageKey))
				.catch(ignoreMissingObject);
			return response !== undefined;
		},
		async removeFile(storageKey) {
			await client.deleteObject(getAddress(storageKey));
		},
	};
}
