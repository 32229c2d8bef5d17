import { useEffect, useEffectEvent, useState } from 'react';

import { type Autosaver, createAutosaver } from '@/services/editor/autosaver';
import { retainUntilSaved, takeRetainedAutosaver } from '@/services/editor/unsaved-editors';
import { openEditorSession } from '@/services/entry/editor-session';
import { restoreFromTrash } from '@/services/entry/entry-updates';
import { editorPrefills } from '@/stores/editor-prefills';
import { registerPendingSave } from '@/stores/pending-saves';
import { showToast } from '@/stores/toast';

import { useEntryUpdater } from './use-entry';
import { navigateToEditor } from './use-entry-navigation';
import { useAdapters, useOpenJournal } from './use-runtime';

type AutosaverState =
	| { readonly status: 'opening' | 'missing' }
	| { readonly status: 'failed'; readonly error: unknown }
	| { readonly status: 'open'; readonly autosaver: Autosaver };

/**
 * Opens `entryId` for editing, and saves on backgrounding, page unload and unmount. `isClosed` is
 * asked at unmount: an editor that is only hidden, as by the lock, must not discard a blank draft.
 */
export function useAutosaver(entryId: string, isClosed: () => boolean): AutosaverState {
	const journal = useOpenJournal();
	const { draftStore, lifecycle } = useAdapters();
	const applyUpdates = useEntryUpdater();
	const [state, setState] = useState<AutosaverState>({ status: 'opening' });

	const saveAtUnmount = useEffectEvent(async (autosaver: Autosaver) => {
		if (isClosed()) {
			editorPrefills.delete(entryId);
			if ((await autosaver.close()) === 'trashed') {
				const restoreEntry = () => void applyUpdates([entryId], restoreFromTrash);
				showToast('Empty entry moved to Trash', { label: 'Undo', onPress: restoreEntry });
			}
		} else {
			await autosaver.flush();
		}
		if (autosaver.getError() === null) return;
		const reopenEditor = () => navigateToEditor(entryId);
		showToast('Your entry is not saved yet', { label: 'Open', onPress: reopenEditor });
		await retainUntilSaved(journal, autosaver);
	});

	useEffect(() => {
		const retained = takeRetainedAutosaver(entryId);
		if (retained) return setState({ status: 'open', autosaver: retained });
		openEditorSession(journal, entryId).then(
			(session) => {
				if (!session) return setState({ status: 'missing' });
				const autosaver = createAutosaver(session, draftStore, editorPrefills.get(entryId));
				setState({ status: 'open', autosaver });
			},
			(error: unknown) => setState({ status: 'failed', error }),
		);
	}, [journal, draftStore, entryId]);

	useEffect(() => {
		if (state.status !== 'open') return;
		const { autosaver } = state;
		const unsubscribe = lifecycle.onForegroundChange((isForeground) => {
			if (!isForeground) void autosaver.flush();
		});
		const unregister = registerPendingSave(async () => {
			await autosaver.flush();
			if (autosaver.getError() !== null) throw autosaver.getError();
		});
		return () => {
			unsubscribe();
			void saveAtUnmount(autosaver).then(unregister);
		};
	}, [state, lifecycle]);

	return state;
}
