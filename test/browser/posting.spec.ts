import sharp from 'sharp';

import { STATS_REFRESH_INTERVAL_MS } from '@common/api/publishing';

import { expect, getButton, getEditorField, getEntryRows } from '../support/browser';
import { choosePhotos, getEditorPhotos } from '../support/photo-actions';
import { createTestImage, LISBON_EXIF } from '../support/photos';
import {
	chooseShareAction,
	confirmPage,
	getStatistic,
	postingTest as test,
	submitMastodonServer,
} from '../support/publishing-actions';
import { signIn } from '../support/sign-in';

test('connect, post once despite a lost response, refresh after 6 hours and disconnect', async ({
	page,
	context,
	mastodon,
	postingServer,
}) => {
	const { state } = mastodon;
	await signIn(page, await postingServer.createAccount());
	await getButton(page, 'New entry').click();
	await getEditorField(page).fill('The harbour at **dusk**');
	await choosePhotos(page, 'Add photo', {
		'harbour.jpg': await createTestImage({ exif: LISBON_EXIF }),
	});
	await expect(getEditorPhotos(page)).toHaveCount(1);
	await getButton(page, 'Close editor').click();
	await getEntryRows(page).click();
	await chooseShareAction(page, 'Publish');
	const pageUrl = await confirmPage(page);

	await chooseShareAction(page, 'Post to a network');
	const textField = page.getByLabel('Post text');
	await expect(textField).toHaveValue('The harbour at dusk');
	await textField.fill('x'.repeat(301));
	await getButton(page, 'Connect Mastodon').click();
	await submitMastodonServer(page, postingServer.url);
	await expect(page.getByText('didn’t answer as a Mastodon server')).toBeVisible();
	await submitMastodonServer(page, mastodon.url);
	await page.getByRole('link', { name: 'Authorize' }).click();
	await expect(page.getByText('1 character too long')).toBeVisible();
	await expect(getButton(page, 'Post')).toBeDisabled();

	await textField.fill('Boats coming in');
	await page.getByRole('switch', { name: 'Add a link to the page' }).click();
	await page.getByRole('checkbox', { name: 'Photo 1' }).click();
	await page.getByRole('radio', { name: 'Quiet public' }).click();
	await context.route('**/api/v1/statuses', (route) => route.fetch().then(() => route.abort()), {
		times: 1,
	});
	await getButton(page, 'Post').click();
	await expect(page.getByText('can’t be reached')).toBeVisible();
	await page.reload();
	await getButton(page, 'Post').click();
	await expect(getStatistic(page, 'Likes: 0')).toBeVisible();
	expect(state.statuses).toMatchObject([
		{ status: `Boats coming in\n\n${pageUrl}`, visibility: 'unlisted' },
	]);
	const [status] = state.statuses;
	expect(
		(await sharp(state.media.get(status.media_ids[0]).bytes).metadata()).exif,
	).toBeUndefined();

	Object.assign(status, { favourites_count: 12, reblogs_count: 3 });
	postingServer.advanceClock(STATS_REFRESH_INTERVAL_MS);
	await page.reload();
	await expect(getStatistic(page, 'Likes: 12')).toBeVisible();
	await expect(getStatistic(page, 'Shares: 3')).toBeVisible();

	await chooseShareAction(page, 'Post to a network');
	await page.getByRole('radio', { name: 'Another network' }).click();
	await page.getByLabel('Link to your post').fill('www.network.test/posts/7');
	await getButton(page, 'Save link').click();
	await expect(getButton(page, 'network.test')).toBeVisible();
	await expect(getStatistic(page, 'Likes: 12')).toBeVisible();
	expect(state.statusReadCount).toBe(2);

	await page.goto('/settings/mastodon');
	expect(state.tokens.size).toBe(1);
	await getButton(page, 'Disconnect').click();
	await expect(getButton(page, 'Connect')).toBeVisible();
	expect(state.tokens.size).toBe(0);
});
