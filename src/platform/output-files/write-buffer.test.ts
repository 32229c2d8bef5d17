import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createWriteBuffer } from './write-buffer';

test('chunks of any size arrive in order, in blocks of at most blockSize', async () => {
	const property = fc.asyncProperty(
		fc.array(fc.uint8Array({ maxLength: 40, size: 'max' })),
		async (chunks) => {
			const blocks: Uint8Array[] = [];
			const { writeChunk, flushBuffer } = createWriteBuffer(
				16,
				async (block) => void blocks.push(block.slice()),
			);
			for (const chunk of chunks) await writeChunk(chunk);
			await flushBuffer();
			expect(Buffer.concat(blocks)).toEqual(Buffer.concat(chunks));
			expect(blocks.slice(0, -1).filter(({ length }) => length !== 16)).toEqual([]);
		},
	);
	await fc.assert(property, { seed: 6 });
});
