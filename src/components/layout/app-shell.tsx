import { Stack } from 'expo-router';
import { use } from 'react';

import { CrashBoundary } from '../crash/crash-boundary';
import { LockBoundary } from '../lock/lock-boundary';
import { ReminderTapHandler } from '../reminders/reminder-tap-handler';
import { ExportHost } from '../export/export-host';
import { SignInRedirect } from '../sign-in/sign-in-redirect';
import { ConfirmationHost } from '../ui/confirmation-host';
import { usePalette } from '../ui/palette';
import { ToastHost } from '../ui/toast-host';
import { InterfaceProviders } from './interface-providers';
import type { NavigatorLayoutProps } from './panes';
import { ShellOverlayContext } from './shell-overlay';
import { StackLayout } from './stack-layout';
import { StartupGate } from './startup-gate';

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
