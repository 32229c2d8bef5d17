import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { redactEvent } from './redact-event';
import type { CrashReporter } from './types';

export function startSentry(dsn: string): CrashReporter {
	Sentry.init({
		dsn,
		release: `yestern@${Constants.expoConfig?.version}`,
		// Events of the native SDKs bypass `beforeSend`.
		enableNative: false,
		enableNativeNagger: false,
		enableAutoSessionTracking: false,
		sendClientReports: false,
		maxBreadcrumbs: 0,
		defaultIntegrations: [
			Platform.OS === 'web'
				? Sentry.browserGlobalHandlersIntegration()
				: Sentry.reactNativeErrorHandlersIntegration(),
			Sentry.createReactNativeRewriteFrames(),
			Sentry.dedupeIntegration(),
		],
		beforeSend: (event) => ({ ...redactEvent(event), tags: { os: Platform.OS } }),
	});
	return { reportError: (error) => void Sentry.captureException(error) };
}
