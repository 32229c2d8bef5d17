import type { AuthBrowser } from './types';

/** Uses this tab: the app in a popup would take the database over. */
export const authBrowser: AuthBrowser = {
	getRedirectUri: (path) => location.origin + path,
	async openConsentPage(url) {
		location.assign(url);
		return null;
	},
};
