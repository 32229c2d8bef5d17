import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import { runSystemDialog } from '../system-dialog';
import type { AuthBrowser } from './types';

export const authBrowser: AuthBrowser = {
	// With a leading slash the URI would have no host, which OAuth servers can refuse.
	getRedirectUri: (path) => createURL(path.slice(1)),
	async openConsentPage(url, redirectUri) {
		const result = await runSystemDialog(() => openAuthSessionAsync(url, redirectUri));
		// Android also delivers the redirect as a deep link, which the router opens.
		return result.type === 'success' && process.env.EXPO_OS === 'ios'
			? new URL(result.url).searchParams
			: null;
	},
};
