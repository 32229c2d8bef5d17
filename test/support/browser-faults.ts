import type { Page } from '@playwright/test';

/** While `isFull`, every insert sent to the database worker fails as it does on a full disk. */
export async function setStorageFull(page: Page, isFull: boolean): Promise<void> {
	await page.evaluate((shouldFail) => {
		const originalKey = Symbol.for('originalPostMessage');
		const original = Reflect.get(Worker, originalKey) ?? Worker.prototype.postMessage;
		Reflect.set(Worker, originalKey, original);
		Worker.prototype.postMessage = function postMessage(...parameters: unknown[]) {
			if (shouldFail && /insert into/i.test(JSON.stringify(parameters))) {
				throw new Error('SQLITE_FULL: database or disk is full');
			}
			original.apply(this, parameters);
		};
	}, isFull);
}
