import { z } from 'zod';

import { defineDeviceValue } from '../device-values';

export const CONTEXT_ITEMS = ['place', 'weather', 'steps', 'activity', 'music'] as const;

export type ContextItem = (typeof CONTEXT_ITEMS)[number];

const toggleSchema = z.boolean();

/** Whether this device adds `item` to entries automatically. */
export function getContextToggle(item: ContextItem) {
	return defineDeviceValue(`context.${item}`, toggleSchema, true);
}
