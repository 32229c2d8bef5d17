import { z } from 'zod';

const LOCAL_HOST_PATTERN =
	/^(localhost|\[::1\]|.+\.local|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

/** Accepts an address as people type it, and returns it without a trailing slash. */
export const serverUrlSchema = z
	.string()
	.trim()
	.overwrite((address) => (address.includes('://') ? address : `https://${address}`))
	.pipe(z.url({ protocol: /^https?$/, error: 'Enter an address, like journal.example.com.' }))
	.transform((address) => new URL(address))
	.refine(
		({ protocol, hostname }) => protocol === 'https:' || LOCAL_HOST_PATTERN.test(hostname),
		'Use an https address, so that nobody can read your journal on its way.',
	)
	.transform(({ origin, pathname }) => origin + pathname.replace(/(\/sign-in)?\/*$/, ''));
