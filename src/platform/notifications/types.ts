export type NotificationAccess = 'granted' | 'denied' | 'undetermined';

/** A repeating notification, by the device's wall clock. */
export interface ScheduledNotification {
	/** Comes back when the notification is tapped. */
	readonly reminderId: string;
	readonly title: string;
	readonly body: string;
	readonly hour: number;
	readonly minute: number;
	/** 0 is Sunday; null is every day. */
	readonly weekday: number | null;
}

export interface Notifications {
	getAccess(): Promise<NotificationAccess>;
	/** Shows the system's permission prompt, if it still asks. */
	requestAccess(): Promise<void>;
	/** Null where the app cannot open them. */
	readonly openSystemSettings: (() => Promise<void>) | null;
	getPushToken(): Promise<string | null>;
	/** Also withdraws delivered notifications that are no longer in `schedule`. */
	replaceSchedule(schedule: readonly ScheduledNotification[]): Promise<void>;
	/** Also reports the tap that launched the app. Returns the function that unsubscribes. */
	onTap(listener: (reminderId: string) => void): () => void;
}
