import type { Page } from '@playwright/test';

import { getButton } from './browser-actions';

export async function chooseFile(
	page: Page,
	name: string,
	content: string | Uint8Array,
): Promise<void> {
	const chooser = page.waitForEvent('filechooser');
	await getButton(page, 'Choose file').click();
	await (
		await chooser
	).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
