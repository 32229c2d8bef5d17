import type { Coordinates } from '@/types/geography';

export const POSITION_TIMEOUT_MS = 20_000;
export const MAX_POSITION_AGE_MS = 60_000;

export interface LocationSource {
	/** Never prompts. */
	hasPermission(): Promise<boolean>;
	/** Prompts if needed. Null without permission; rejects if the device finds no position in time. */
	getPosition(): Promise<Coordinates | null>;
	/** The operating system's name for the area; null if it has none or cannot be asked. */
	getPlaceName(coordinates: Coordinates): Promise<string | null>;
}
