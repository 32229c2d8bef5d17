import type { Reminder } from '@/types/reminder';

/** Where a push service would attach. Reminders are local, and work the same without one. */
export interface PushGateway {
	register(token: string): Promise<void>;
	/** Replaces the reminder with the same id. A deleted one is passed with `enabled: false`. */
	schedule(reminder: Reminder): Promise<void>;
}
