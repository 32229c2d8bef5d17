import mitt, { type Emitter } from 'mitt';

import type { Database } from '@/db/database';
import type { OutgoingRecord } from '@/types/record';

export type ChangeOrigin = 'local' | 'autosave' | 'sync';

export type JournalEvents = {
	/** Emitted inside the `write` task, before a commit that may fail. */
	autosaveStaged: OutgoingRecord;
	/** Emitted after the commit. */
	recordsChanged: {
		readonly ids: readonly string[];
		readonly kinds: ReadonlySet<string>;
		readonly origin: ChangeOrigin;
	};
	deviceValueChanged: { readonly key: string };
	/** The device has merged everything that the server holds. */
	pullFinished: undefined;
	/** The server answered 410: it may have lost records, photos and pages. */
	serverReset: undefined;
	/** Every table was emptied. */
	erased: undefined;
};

export interface JournalEnvironment {
	/** Unix milliseconds. */
	getTime(): number;
	/** A random UUID. */
	generateId(): string;
}

/** The open journal: the first argument of every service function. */
export interface Journal extends JournalEnvironment {
	readonly database: Database;
	readonly events: Emitter<JournalEvents>;
	/** Random for each launch and erase, so a copied, restored or emptied database reuses no version. */
	readonly writerId: string;
}

/** The last 16 hex digits of a UUID: 62 random bits. */
export function generateWriterId(environment: JournalEnvironment): string {
	return environment.generateId().replaceAll('-', '').slice(-16);
}

export function createJournal(database: Database, environment: JournalEnvironment): Journal {
	const events = mitt<JournalEvents>();
	const journal = { ...environment, database, events, writerId: generateWriterId(environment) };
	events.on('erased', () => (journal.writerId = generateWriterId(environment)));
	return journal;
}

/** Calls `listener` for each `type` event until `signal` aborts. */
export function subscribeToEvent<Type extends keyof JournalEvents>(
	{ events }: Journal,
	type: Type,
	signal: AbortSignal,
	listener: (event: JournalEvents[Type]) => void,
): void {
	events.on(type, listener);
	signal.addEventListener('abort', () => events.off(type, listener));
}
