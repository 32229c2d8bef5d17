import type { Page } from '@playwright/test';

const WORKER_PATH = '/sqlite/worker.js';
const BLOCKING_PATH = '/torn-write';

/** Runs in the database worker. The synchronous request is never answered. */
function patchFileWrites(blockingPath: string, writeCount: number | null): void {
	const { prototype } = Reflect.get(self, 'FileSystemSyncAccessHandle');
	const { write } = prototype;
	const scope = Object.assign(self, { remainingWriteCount: writeCount ?? Infinity });
	prototype.write = function writeBytes(bytes: Uint8Array, options: { at: number }) {
		// Offsets under 4,096 hold the pool's own header, which no transaction writes.
		if (options.at >= 4096 && scope.remainingWriteCount-- === 0) {
			write.call(this, bytes.subarray(0, bytes.length >> 1), options);
			const request = new XMLHttpRequest();
			request.open('GET', blockingPath, false);
			request.send();
		}
		return write.call(this, bytes, options);
	};
}

/**
 * Makes the database worker block halfway through one file write: the one after `writeCount` others,
 * counted from its start or from `setWriteCount`. Call it before the app opens.
 */
export async function prepareTornWrite(page: Page, writeCount: number | null = null) {
	const context = page.context();
	await context.route(`**${WORKER_PATH}`, async (route) => {
		const source = await (await route.fetch()).text();
		const patch = `(${patchFileWrites})('${BLOCKING_PATH}', ${writeCount});`;
		await route.fulfill({ contentType: 'text/javascript', body: patch + source });
	});
	let isTorn = false;
	await context.route(`**${BLOCKING_PATH}`, () => (isTorn = true));
	return {
		isTorn: () => isTorn,
		async setWriteCount(remainingWriteCount: number): Promise<void> {
			const worker = page
				.workers()
				.find((candidate) => candidate.url().endsWith(WORKER_PATH));
			if (!worker) throw new Error(`page has no worker ${WORKER_PATH}`);
			await worker.evaluate((values) => void Object.assign(self, values), {
				remainingWriteCount,
			});
		},
	};
}
