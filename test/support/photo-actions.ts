import type { Locator, Page } from '@playwright/test';

import { getButton } from './browser-actions';

/** Presses `buttonName` and gives the file chooser `files`, by name. */
export async function choosePhotos(
	page: Page,
	buttonName: 'Add photo' | 'Quick photo',
	files: Readonly<Record<string, Uint8Array>>,
): Promise<void> {
	const [chooser] = await Promise.all([
		page.waitForEvent('filechooser'),
		getButton(page, buttonName).click(),
	]);
	await chooser.setFiles(
		Object.entries(files).map(([name, bytes]) => ({
			name,
			mimeType: 'image/jpeg',
			buffer: Buffer.from(bytes),
		})),
	);
}

export function getEditorPhotos(page: Page): Locator {
	return page.getByTestId('editor-photos').getByRole('button');
}
