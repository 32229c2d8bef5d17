import { type Journal, subscribeToEvent } from '../journal';
import type { Autosaver } from './autosaver';

interface Retention {
	readonly autosaver: Autosaver;
	readonly release: () => void;
}

const retentionsByEntryId = new Map<string, Retention>();

/**
 * Keeps the autosaver of an editor that unmounted while its save was failing. Resolves once a
 * retry has stored the text, another editor has taken it over, or the journal was erased.
 */
export function retainUntilSaved(journal: Journal, autosaver: Autosaver): Promise<void> {
	const { entryId } = autosaver.session;
	return new Promise((resolve) => {
		const controller = new AbortController();
		const release = () => {
			retentionsByEntryId.delete(entryId);
			controller.abort();
			unsubscribe();
			resolve();
		};
		const unsubscribe = autosaver.subscribe('error', () => {
			if (autosaver.getError() === null) release();
		});
		// A retry must not write the text back into an erased journal.
		subscribeToEvent(journal, 'erased', controller.signal, () => {
			autosaver.setText('');
			void autosaver.flush();
		});
		retentionsByEntryId.set(entryId, { autosaver, release });
	});
}

/** Returns the retained autosaver of `entryId`, so that a reopened editor shows its text. */
export function takeRetainedAutosaver(entryId: string): Autosaver | undefined {
	const retention = retentionsByEntryId.get(entryId);
	retention?.release();
	return retention?.autosaver;
}
