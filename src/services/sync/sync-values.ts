import { z } from 'zod';

import { defineDeviceValue } from '../device-values';

/** Rises with each 410. A task that stores the last count it handled misses none after a crash. */
export const SERVER_RESET_COUNT = defineDeviceValue('server-reset-count', z.int(), 0);
