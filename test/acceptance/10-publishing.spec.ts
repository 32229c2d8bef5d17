import sharp from 'sharp';

import {
	expect,
	getButton,
	getEditorField,
	getEntryRows,
	openApp,
	test,
	writeEntry,
} from '../support/browser';
import { addTestEntry } from '../support/journal';
import { choosePhotos, getEditorPhotos } from '../support/photo-actions';
import { findDrawnRedCorner } from '../support/photo-pixels';
import { createTestImage, LISBON_EXIF } from '../support/photos';
import { chooseShareAction, confirmPage, getStatistic } from '../support/publishing-actions';
import { signIn } from '../support/sign-in';

test('check 10: a reader without an account sees the snapshot, views rise, and unpublishing gives not found', async ({
	page,
	server,
	seedJournal,
	openDevice,
}) => {
	await seedJournal((journal) =>
		addTestEntry(journal, 'The harbour at **dusk** <script>alert(1)</script>', {
			coordinates: { lat: 51.4512, lng: -2.5934 },
			place: { placeName: 'Bristol', placeId: null },
			weather: { tempC: 12, weatherCode: 'rain', weatherSource: 'manual' },
		}),
	);
	await openApp(page);
	await getEntryRows(page).click();
	await chooseShareAction(page, 'Publish');
	await expect(page.getByRole('dialog')).toContainText('A page needs a server');

	await signIn(page, await server.createAccount(), { isEncrypted: true });
	await getEntryRows(page).click();
	await chooseShareAction(page, 'Publish');
	await expect(page.getByTestId('page-preview')).toContainText('The harbour at dusk');
	await expect(page.getByRole('dialog')).toContainText('not end-to-end encrypted');
	const url = await confirmPage(page);

	const reader = await openDevice();
	const problems: string[] = [];
	reader.on(
		'console',
		(message) =>
			message.text().includes('Content Security Policy') && problems.push(message.text()),
	);
	reader.on(
		'request',
		(request) => request.url().startsWith(`${server.url}/p/`) || problems.push(request.url()),
	);
	const article = reader.getByRole('article');
	await reader.goto(url);
	await expect(article).toContainText('The harbour at dusk <script>alert(1)</script>');
	expect(await reader.content()).not.toMatch(/Bristol|Rain|51\.45/);

	await getButton(page, 'Edit').click();
	await getEditorField(page).fill('The harbour at dawn');
	await choosePhotos(page, 'Add photo', {
		'harbour.jpg': await createTestImage({ orientation: 6, exif: LISBON_EXIF }),
	});
	await expect(getEditorPhotos(page)).toHaveCount(1);
	await getButton(page, 'Close editor').click();
	await reader.reload();
	await expect(article).toContainText('The harbour at dusk');
	await getButton(page, 'Update page').click();
	await page.getByRole('switch', { name: 'Show place' }).click();
	await expect(page.getByTestId('page-preview')).toContainText('Bristol');
	expect(await confirmPage(page, 'Update page')).toBe(url);
	await reader.reload();
	await expect(article).toContainText(/Bristol.*The harbour at dawn/);
	await expect.poll(() => findDrawnRedCorner(article.locator('img'))).toBe('top right');
	const photo = await (await reader.request.get(`${url}/photos/1`)).body();
	expect((await sharp(photo).metadata()).exif).toBeUndefined();

	await page.reload();
	await expect(getStatistic(page, 'Views: 3')).toBeVisible();
	await expect(getStatistic(page, 'Likes: not known')).toBeVisible();
	await expect(getButton(page, 'Update page')).toBeHidden();

	await page.goto('/settings/published');
	await expect(page.getByTestId('published-row')).toContainText('3 views');
	await getButton(page, 'Link and options').click();
	await getButton(page, 'Unpublish').click();
	await getButton(page, 'Unpublish').click();
	await expect(page.getByText('Nothing is published')).toBeVisible();
	expect((await reader.reload())?.status()).toBe(404);
	await expect(article).toContainText('Page not found');
	expect((await reader.request.get(`${url}/photos/1`)).status()).toBe(404);
	expect(problems).toEqual([]);
});

test('deleting offline says that the page is still up, and reconnecting removes it', async ({
	page,
	context,
	server,
}) => {
	await signIn(page, await server.createAccount());
	await writeEntry(page, 'Second thoughts');
	await getEntryRows(page).click();
	await chooseShareAction(page, 'Publish');
	const url = await confirmPage(page);

	await context.setOffline(true);
	await getButton(page, 'Delete').click();
	await expect(page.getByRole('dialog')).toContainText('Its published page is taken down');
	await getButton(page.getByRole('dialog'), 'Delete').click();
	const notice = page.getByRole('alert').filter({ hasText: 'Your published page is still up' });
	await expect(notice).toBeVisible();
	expect((await fetch(url)).status).toBe(200);
	await context.setOffline(false);
	await expect(notice).toBeHidden();
	expect((await fetch(url)).status).toBe(404);
});
