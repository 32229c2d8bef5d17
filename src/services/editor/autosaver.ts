import mitt from 'mitt';

import type { DraftStore } from '@/platform/draft-store/types';

import type { EditorSession } from '../entry/editor-session';

/** Just under 2 s, so that the write has committed 2 s after a keystroke. */
export const AUTOSAVE_INTERVAL_MS = 1900;

export type CloseOutcome = Awaited<ReturnType<EditorSession['close']>>;

/** Holds an editor's current text and decides when its session saves it. */
export interface Autosaver {
	readonly session: EditorSession;
	getText(): string;
	/** Schedules a save. Further calls do not postpone it. */
	setText(text: string): void;
	/** The error of the last write, or null if it succeeded. */
	getError(): unknown;
	/** Saves now. Never rejects: a failure sets the error and is retried. */
	flush(): Promise<void>;
	/** Closes the session, once for each text. Null is a failure, handled as in `flush`. */
	close(): Promise<CloseOutcome | null>;
	subscribe(event: 'text' | 'error', listener: () => void): () => void;
}

/** `prefill` is shown in a new entry, and counts as no text until the writer changes it. */
export function createAutosaver(
	session: EditorSession,
	draftStore: DraftStore | null,
	prefill = '',
): Autosaver {
	const events = mitt<{ text: undefined; error: undefined }>();
	const unsavedPrefill = session.isNew ? prefill : '';
	let text = unsavedPrefill || session.initialText;
	let error: unknown = null;
	let timer: ReturnType<typeof setTimeout> | undefined;
	let writeCount = 0;
	let closeOutcome: CloseOutcome | null = null;

	function scheduleSave(): void {
		timer ??= setTimeout(() => void flush(), AUTOSAVE_INTERVAL_MS);
	}

	/** The database write is asynchronous, and a page unload does not wait for it. */
	function storeSnapshot(content: string): void {
		const snapshot = draftStore && session.createSnapshot(content);
		try {
			if (snapshot) draftStore.writeDraft(session.writerId, JSON.stringify(snapshot));
		} catch {
			// A full draft store must not prevent the database write, which reports its own error.
		}
	}

	async function runWrite<Result>(write: (content: string) => Promise<Result>) {
		clearTimeout(timer);
		timer = undefined;
		const writeNumber = (writeCount += 1);
		const content = text.trim() === unsavedPrefill.trim() ? '' : text;
		try {
			storeSnapshot(content);
			const result = await write(content);
			// A later write has replaced the snapshot, and removes it when it commits.
			if (writeNumber === writeCount) draftStore?.removeDraft(session.writerId);
			error = null;
			return result;
		} catch (writeError) {
			error = writeError;
			scheduleSave();
			return null;
		} finally {
			events.emit('error');
		}
	}

	async function flush(): Promise<void> {
		await runWrite((content) => session.save(content));
	}

	return {
		session,
		flush,
		async close() {
			const closedText = text;
			const outcome = closeOutcome ?? (await runWrite((content) => session.close(content)));
			if (text === closedText) closeOutcome = outcome;
			return outcome;
		},
		getError: () => error,
		getText: () => text,
		setText(nextText) {
			text = nextText;
			closeOutcome = null;
			scheduleSave();
			events.emit('text');
		},
		subscribe(event, listener) {
			events.on(event, listener);
			return () => events.off(event, listener);
		},
	};
}
