import './global.css';
import './web.css';

import { ExpoRoot } from 'expo-router';

import { AdaptersContext } from './hooks/use-runtime';
import type { Adapters } from './platform/adapters/types';

const routes = require.context('./app');

export function Root({ adapters }: { readonly adapters: Adapters }) {
	return (
		<AdaptersContext value={adapters}>
			<ExpoRoot context={routes} />
		</AdaptersContext>
	);
}
