import { registerRootComponent } from 'expo';

import { deviceAdapters } from './platform/adapters';
import { Root } from './root';

registerRootComponent(() => <Root adapters={deviceAdapters} />);
