import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import AppWindow from 'lucide-react-native/icons/app-window';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { type ReactNode, useEffect } from 'react';

import { describeError } from '@/errors/user-error';
import { RuntimeContext } from '@/hooks/use-runtime';
import { useStartup } from '@/hooks/use-startup';

import { Button } from '../ui/button';
import { LoadingView, StatusView } from '../ui/status-view';
import { Text } from '../ui/text';

void preventAutoHideAsync();

/** Renders `children` while the journal is open, and says why when it is not. */
export function StartupGate({ children }: { readonly children: ReactNode }) {
	const startup = useStartup();
	useEffect(() => {
		if (startup.status !== 'opening') hideSplashScreen();
	}, [startup.status]);

	switch (startup.status) {
		case 'opening':
			return <LoadingView message="Opening your journal…" />;
		case 'takenOver':
			return (
				<StatusView
					icon={AppWindow}
					title="Open in another tab"
					message="Everything you wrote here is saved. Yestern works in one tab at a time."
				>
					<Button label="Use here" onPress={startup.reopen} />
				</StatusView>
			);
		case 'failed':
			return (
				<StatusView
					icon={DatabaseZap}
					title="Your journal won’t open"
					message={describeError(
						startup.error,
						`The database reported: ${String(startup.error)}`,
					)}
				>
					<Text className="pb-2">Nothing has been erased.</Text>
					<Button label="Try again" onPress={startup.reopen} />
				</StatusView>
			);
		case 'open':
			return (
				<RuntimeContext value={startup.runtime}>
					<QueryClientProvider client={startup.runtime.queryClient}>
						{children}
					</QueryClientProvider>
				</RuntimeContext>
			);
	}
}
