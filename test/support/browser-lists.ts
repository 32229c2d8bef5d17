import type { Locator, Page } from '@playwright/test';

/** The scrolling element of the list or grid on screen. */
export function getVisibleList(page: Page): Locator {
	return page.getByTestId('windowed-list').filter({ visible: true });
}
