import { noop } from 'es-toolkit/function/noop';
import { Stack } from 'expo-router';
import { use, useEffect } from 'react';

import { CrashBoundary } from '../crash/crash-boundary';
import { LockBoundary } from '../lock/lock-boundary';
import { ReminderTapHandler } from '../reminders/reminder-tap-handler';
import { ExportHost } from '../export/export-host';
import { SignInRedirect } from '../sign-in/sign-in-redirect';
import { ConfirmationHost } from '../ui/confirmation-host';
import { loadSecondaryScreens } from '../ui/lazy-component';
import { usePalette } from '../ui/palette';
import { ToastHost } from '../ui/toast-host';
import { InterfaceProviders } from './interface-providers';
import type { NavigatorLayoutProps } from './panes';
import { ShellOverlayContext } from './shell-overlay';
import { StackLayout } from './stack-layout';
import { StartupGate } from './startup-gate';

const PRELOAD_DELAY_MS = 1000;

/** Everything that can show journal content. The navigator and its state live outside it. */
function JournalContent(props: NavigatorLayoutProps) {
	return (
		<>
			<StackLayout {...props} />
			{use(ShellOverlayContext)}
			<ExportHost />
			<SignInRedirect />
			<ConfirmationHost />
			<ToastHost />
			<ReminderTapHandler />
		</>
	);
}

function RootStack() {
	const { background } = usePalette();
	useEffect(() => {
		// Phones have them in their bundle. A failure is reported when one of the screens is opened.
		if (process.env.EXPO_OS !== 'web') return;
		const timer = setTimeout(() => loadSecondaryScreens().catch(noop), PRELOAD_DELAY_MS);
		return () => clearTimeout(timer);
	}, []);
	return (
		<Stack
			layout={(props) => (
				<CrashBoundary>
					<LockBoundary>
						<JournalContent {...props} />
					</LockBoundary>
				</CrashBoundary>
			)}
			screenOptions={{ headerShown: false, contentStyle: { backgroundColor: background } }}
		/>
	);
}

export function AppShell() {
	return (
		<InterfaceProviders>
			<StartupGate>
				<RootStack />
			</StartupGate>
		</InterfaceProviders>
	);
}
