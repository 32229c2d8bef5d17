import type { Locator, Page } from '@playwright/test';

import { startFakeMastodon } from '../../dev/fake-mastodon';
import { getButton, test as baseTest } from './browser';
import { startTestServer, type TestServer } from './server';

type FakeMastodon = Awaited<ReturnType<typeof startFakeMastodon>>;

/** Serves the web build from a server in this process, whose only outside host is the fake Mastodon. */
export const postingTest = baseTest.extend<{
	mastodon: FakeMastodon;
	postingServer: TestServer & { mastodon: FakeMastodon };
}>({
	postingServer: async ({ serverVariables: variables }, provide) => {
		const mastodon = await startFakeMastodon();
		const server = await startTestServer({
			variables,
			overrides: { outboundNetwork: mastodon.network },
		});
		await provide({ ...server, mastodon });
		await Promise.all([server.close(), mastodon.close()]);
	},
	mastodon: ({ postingServer }, provide) => provide(postingServer.mastodon),
	baseURL: ({ postingServer }, provide) => provide(postingServer.url),
});

export async function chooseShareAction(page: Page, title: string): Promise<void> {
	await getButton(page, 'Share').click();
	await getButton(page, title).click();
}

/** Confirms the open preview with `buttonName`, closes the sheet and returns the page's URL. */
export async function confirmPage(page: Page, buttonName = 'Publish page'): Promise<string> {
	await getButton(page.getByRole('dialog'), buttonName).click();
	const url = await page.getByTestId('public-url').innerText();
	await getButton(page, 'Close').click();
	await page.getByTestId('public-url').waitFor({ state: 'hidden' });
	return url;
}

export async function submitMastodonServer(page: Page, address: string): Promise<void> {
	await page.getByLabel('Mastodon server').fill(address);
	await getButton(page, 'Connect').click();
}

/** `name` is like "Views: 2" or "Likes: not known". */
export function getStatistic(page: Page, name: string): Locator {
	return page.getByRole('group', { name, exact: true });
}
