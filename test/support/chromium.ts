import which from 'which';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
export const CONTEXT_OPTIONS = {
	viewport: PHONE_VIEWPORT,
	locale: 'en-GB',
	timezoneId: 'Europe/London',
	// Requests that a service worker answers cannot be intercepted.
	serviceWorkers: 'block',
} as const;

export function getLaunchOptions() {
	const executablePath =
		process.env.CHROMIUM_PATH ??
		['chromium', 'chromium-browser', 'google-chrome']
			.map((name) => which.sync(name, { nothrow: true }))
			.find(Boolean);
	if (!executablePath)
		throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
	return { executablePath, args: ['--disable-gpu', '--disable-quic', '--disable-sync'] };
}
