import { reloadAppAsync } from 'expo';
import { usePathname } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';

import { navigateFromRoot } from '@/hooks/use-entry-navigation';
import { useAdapters } from '@/hooks/use-runtime';
import { flushPendingSaves } from '@/stores/pending-saves';

import { Button } from '../ui/button';
import { StatusView } from '../ui/status-view';

function CrashPage({ resetErrorBoundary }: FallbackProps) {
	// A reload would drop a draft that cannot be saved; remounting reopens it in the editor.
	const restartApp = () =>
		flushPendingSaves()
			.then(() => reloadAppAsync())
			.catch(() => resetErrorBoundary());
	const openTimeline = () => {
		navigateFromRoot('/');
		resetErrorBoundary();
	};
	return (
		<ScrollView role="main" contentContainerClassName="grow">
			<StatusView
				icon={CircleAlert}
				title="Something went wrong"
				message="Yestern needs to restart. Your journal and what you were writing are kept."
			>
				<Button label="Restart" onPress={restartApp} />
				<Button variant="ghost" label="Go to Timeline" onPress={openTimeline} />
			</StatusView>
		</ScrollView>
	);
}

/** The journal stays open outside it, so an editor that a crash unmounts still saves its draft. */
export function CrashBoundary({ children }: { readonly children: ReactNode }) {
	const { crashReporter } = useAdapters();
	return (
		<ErrorBoundary
			FallbackComponent={CrashPage}
			resetKeys={[usePathname()]}
			onError={(error) => crashReporter?.reportError(error)}
		>
			{children}
		</ErrorBoundary>
	);
}
