import { STATS_REFRESH_INTERVAL_MS } from '@common/api/publishing';

import { getButton, getEntryRows } from '../support/browser';
import { installJournal } from '../support/browser-database';
import { addTestEntry } from '../support/journal';
import { createLandscapeImage } from '../support/landscape-image';
import { choosePhotos, getEditorPhotos } from '../support/photo-actions';
import {
	chooseShareAction,
	getStatistic,
	postingTest as test,
	submitMastodonServer,
} from '../support/publishing-actions';
import { captureScreen } from '../support/screenshots';
import { signIn } from '../support/sign-in';

const TEXT = `We walked up to the ridge before breakfast. The valley was still *full of mist*, and for a while nobody said anything.

Coffee on the wall afterwards, from the dented flask. #walks`;

test('publishing, posting and statistics', async ({
	page,
	context,
	mastodon,
	postingServer,
	openDevice,
}) => {
	await installJournal(context, postingServer.url, (journal) =>
		addTestEntry(journal, TEXT, {
			place: { placeName: 'Keswick', placeId: null },
			weather: { tempC: 7, weatherCode: 'fog', weatherSource: 'manual' },
		}),
	);
	await signIn(page, await postingServer.createAccount(), { isEncrypted: true });
	await getEntryRows(page).click();
	await getButton(page, 'Edit').click();
	await choosePhotos(page, 'Add photo', {
		'ridge.jpg': await createLandscapeImage(210, { width: 1200, height: 800 }),
		'valley.jpg': await createLandscapeImage(20, { width: 800, height: 1000 }),
	});
	await getEditorPhotos(page).nth(1).waitFor();
	await getButton(page, 'Close editor').click();
	await chooseShareAction(page, 'Publish');
	await page.getByRole('switch', { name: 'Show place' }).click();
	await captureScreen(page, 'publish-first');
	await getButton(page, 'Publish page').click();
	const url = await page.getByTestId('public-url').innerText();
	await captureScreen(page, 'publish-link');
	await getButton(page, 'Close').click();

	const reader = await openDevice();
	await reader.goto(url);
	await captureScreen(reader, 'public-page');
	await reader.goto(`${url}x`);
	await captureScreen(reader, 'public-page-missing', { expectedError: /status of 404/ });

	await chooseShareAction(page, 'Post to a network');
	await getButton(page, 'Connect Mastodon').click();
	await captureScreen(page, 'mastodon-connect');
	await submitMastodonServer(page, mastodon.url);
	await page.getByRole('link', { name: 'Authorize' }).click();
	await page.getByRole('radio', { name: 'Another network' }).click();
	// The stand-in's authorization page has no icon.
	await captureScreen(page, 'post-elsewhere', {
		expectedError: new RegExp(`${mastodon.url}/favicon`),
	});
	await page.getByRole('radio', { name: 'Mastodon' }).click();
	await page.getByRole('checkbox', { name: 'Photo 1' }).click();
	await captureScreen(page, 'post-mastodon');
	await getButton(page, 'Post').click();
	await getStatistic(page, 'Likes: 0').waitFor();
	Object.assign(mastodon.state.statuses[0], { favourites_count: 24, reblogs_count: 5 });
	postingServer.advanceClock(STATS_REFRESH_INTERVAL_MS);
	await page.reload();
	await getButton(page, 'Edit').click();
	await page.getByRole('textbox', { name: 'Entry text' }).fill(`${TEXT} #lakes`);
	await getButton(page, 'Close editor').click();
	await getButton(page, 'Update page').scrollIntoViewIfNeeded();
	await captureScreen(page, 'entry-sharing');
	await getButton(page, 'Mastodon').click();
	await captureScreen(page, 'post-menu');
	await page.keyboard.press('Escape');
	await getButton(page, 'Update page').click();
	await captureScreen(page, 'publish-preview');
	await page.goto('/settings/published');
	await page.getByTestId('published-row').waitFor();
	await captureScreen(page, 'published-list');
	await page.goto('/settings/mastodon');
	await getButton(page, 'Disconnect').waitFor();
	await captureScreen(page, 'mastodon-connected');
});
