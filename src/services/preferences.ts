import { z } from 'zod';

import { FONT_FAMILIES, MAX_FONT_SIZE, MIN_FONT_SIZE } from '@common/typography';

import { defineDeviceValue, getDeviceValue } from './device-values';
import type { Journal } from './journal';
import { getRecord, saveRecord } from './record/record-type';

/** The same on every device, so that the records merge. */
const TYPOGRAPHY_RECORD_ID = '00000000-0000-4000-8000-000000000001';

const typographySchema = z.object({
	fontFamily: z.enum(FONT_FAMILIES).catch('serif'),
	fontSize: z.int().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE).catch(16),
});
const themeSchema = z.enum(['system', 'light', 'dark']);

export type Typography = z.infer<typeof typographySchema>;
export type ThemeChoice = z.infer<typeof themeSchema>;

/** Font and size follow the account; the theme stays on the device. */
export interface Preferences extends Typography {
	readonly theme: ThemeChoice;
}

export const TYPOGRAPHY = { kind: 'preferences', schema: typographySchema };
export const THEME = defineDeviceValue('theme', themeSchema, 'system');
export const DEFAULT_PREFERENCES: Preferences = {
	...typographySchema.parse({ fontFamily: undefined, fontSize: undefined }),
	theme: THEME.defaultValue,
};

export async function loadPreferences(journal: Journal): Promise<Preferences> {
	const [typography, theme] = await Promise.all([
		getRecord(journal, TYPOGRAPHY, TYPOGRAPHY_RECORD_ID),
		getDeviceValue(journal, THEME),
	]);
	return { ...DEFAULT_PREFERENCES, ...typography, theme };
}

export function saveTypography(journal: Journal, values: Partial<Typography>): Promise<void> {
	return saveRecord(journal, TYPOGRAPHY, TYPOGRAPHY_RECORD_ID, values);
}
