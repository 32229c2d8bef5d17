import { registerRootComponent } from 'expo';

import { deviceAdapters } from '@/platform/adapters';
import type { Adapters } from '@/platform/adapters/types';
import { Root } from '@/root';

import { fakeActivitySource, fakeMusicSource, fakeStepSource } from './context-sources';
import { DeveloperMenu } from './developer-menu';
import { createFakePushGateway } from './fake-push-gateway';

/** The real adapters, with stand-ins for what a development machine lacks. */
const adapters: Adapters = {
	...deviceAdapters,
	activitySource: deviceAdapters.activitySource ?? fakeActivitySource,
	appUpdater: null,
	musicSource: fakeMusicSource,
	pushGateway: createFakePushGateway(),
	stepSource: deviceAdapters.stepSource ?? fakeStepSource,
};

registerRootComponent(() => (
	<Root adapters={adapters}>
		<DeveloperMenu />
	</Root>
));
