import type { CrashReporter } from './types';

/** Without `dsn` it returns null, and Sentry's code is never loaded. */
export function startCrashReporter(dsn: string | undefined): CrashReporter | null {
	if (!dsn) return null;
	const starting = import('./sentry')
		.then(({ startSentry }) => startSentry(dsn))
		.catch(() => null);
	return {
		reportError: (error) => void starting.then((reporter) => reporter?.reportError(error)),
	};
}
