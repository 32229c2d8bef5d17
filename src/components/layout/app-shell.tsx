import { Stack } from 'expo-router';

import { ConfirmationHost } from '../ui/confirmation-host';
import { usePalette } from '../ui/palette';
import { ToastHost } from '../ui/toast-host';
import { InterfaceProviders } from './interface-providers';
import type { NavigatorLayoutProps } from './panes';
import { StackLayout } from './stack-layout';
import { StartupGate } from './startup-gate';

/** Everything that can show journal content. The navigator and its state live outside it. */
function renderContent(props: NavigatorLayoutProps) {
	return (
		<>
			<StackLayout {...props} />
			<ConfirmationHost />
			<ToastHost />
		</>
	);
}

function RootStack() {
	const { background } = usePalette();
	return (
		<Stack
			layout={renderContent}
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
