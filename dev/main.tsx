import { registerRootComponent } from 'expo';

import { deviceAdapters } from '@/platform/adapters';
import type { Adapters } from '@/platform/adapters/types';
import { Root } from '@/root';

import { fakeActivitySource, fakeMusicSource, fakeStepSource } from './context-sources';
import { DeveloperMenu } from './developer-menu';
import { createFakePushGateway } from './fake-push-gateway';
import { fakeCameraRoll, fakeWatchTransport } from './watch/watch-environment';
import { WatchPanel } from './watch/watch-panel';

/** The real adapters, with stand-ins for what a development machine lacks. */
const adapters: Adapters = {
	...deviceAdapters,
	activitySource: deviceAdapters.activitySource ?? fakeActivitySource,
	appUpdater: null,
	cameraRoll: deviceAdapters.cameraRoll ?? fakeCameraRoll,
	musicSource: fakeMusicSource,
	pushGateway: createFakePushGateway(),
	stepSource: deviceAdapters.stepSource ?? fakeStepSource,
	watchTransport: deviceAdapters.watchTransport ?? fakeWatchTransport,
};

registerRootComponent(() => (
	<Root adapters={adapters}>
		<DeveloperMenu />
		{adapters.watchTransport === fakeWatchTransport && <WatchPanel />}
	</Root>
));
