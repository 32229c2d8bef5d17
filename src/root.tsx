import './global.css';
import './web.css';

import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ShellOverlayContext } from './components/layout/shell-overlay';
import { AdaptersContext } from './hooks/use-runtime';
import type { Adapters } from './platform/adapters/types';

const routes = require.context('./app');

interface RootProps {
	readonly adapters: Adapters;
	/** Drawn over the open journal. */
	readonly children?: ReactNode;
}

export function Root({ adapters, children }: RootProps) {
	return (
		<AdaptersContext value={adapters}>
			<ShellOverlayContext value={children}>
				<ExpoRoot context={routes} />
			</ShellOverlayContext>
		</AdaptersContext>
	);
}
