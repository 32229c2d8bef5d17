import { randomBytes } from 'node:crypto';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

/** Random bytes that pass the server's type check, which reads only the signature. */
export function createJpegBytes(byteCount = 5000): Buffer {
	return Buffer.concat([JPEG_SIGNATURE, randomBytes(byteCount - JPEG_SIGNATURE.length)]);
}
