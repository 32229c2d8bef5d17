import { registerRootComponent } from 'expo';

import { deviceAdapters } from '@/platform/adapters';
import type { Adapters } from '@/platform/adapters/types';
import { Root } from '@/root';

import { DeveloperMenu } from './developer-menu';

/** The real adapters, with stand-ins for what a development machine lacks. */
const adapters: Adapters = {
	...deviceAdapters,
};

registerRootComponent(() => (
	<Root adapters={adapters}>
		<DeveloperMenu />
	</Root>
));
