import { type Href, router } from 'expo-router';
import { useCallback } from 'react';

import { captureContext } from '@/services/context/capture';
import { createDraft } from '@/services/entry/editor-session';
import { editorPrefills } from '@/stores/editor-prefills';
import { useLayoutStore } from '@/stores/layout-store';
import { showErrorToast } from '@/stores/toast';
import { fromLocalDateTime, getDeviceTimeZone, toLocalDateTime } from '@common/time-zone';

import { useIsWideLayout } from './use-layout';
import { useRuntime } from './use-runtime';

export function navigateBack(): void {
	if (router.canGoBack()) router.back();
	else router.replace('/');
}

/** Closes every open page, then shows `href`. */
export function navigateFromRoot(href: Href): void {
	if (router.canDismiss()) router.dismissAll();
	router.navigate(href);
}

/** Beside a list, another entry takes the open one's position in the history. */
function showInDetailPane(entryId: string, href: Href): void {
	const { openEntryId } = useLayoutStore.getState();
	if (openEntryId !== null && openEntryId !== entryId) router.replace(href);
	else router.navigate(href);
}

export function navigateToEntry(entryId: string): void {
	showInDetailPane(entryId, `/entry/${entryId}`);
}

export function navigateToEditor(entryId: string): void {
	showInDetailPane(entryId, `/entry/${entryId}/edit`);
}

/** Returns a function that stores a draft, dated now or at this time on `localDay`, and returns its id. */
export function useDraftCreator() {
	const { journal, adapters } = useRuntime();
	const source = useIsWideLayout() ? 'tablet' : 'phone';
	return useCallback(
		async (localDay?: string) => {
			const timeZone = getDeviceTimeZone();
			const now = journal.getTime();
			const [today, timeOfDay] = toLocalDateTime(now, timeZone).split('T');
			const createdAt =
				localDay && localDay !== today
					? fromLocalDateTime(`${localDay}T${timeOfDay}`, timeZone)
					: now;
			const date = { createdAt, timeZone };
			const entryId = await createDraft(journal, { date, source });
			if (createdAt === now) void captureContext(journal, adapters, entryId, date);
			return entryId;
		},
		[journal, adapters, source],
	);
}

interface NewEntryOptions {
	readonly localDay?: string;
	/** Prefills the editor. Left untouched, it creates no entry. */
	readonly prompt?: string | null;
	readonly onError?: () => void;
}

/** Returns a function that opens the editor on a new draft. */
export function useNewEntry() {
	const createDatedDraft = useDraftCreator();
	return useCallback(
		async ({ localDay, prompt, onError }: NewEntryOptions = {}) => {
			useLayoutStore.setState(({ openEntryId }) => ({ replacedEntryId: openEntryId }));
			try {
				const entryId = await createDatedDraft(localDay);
				if (prompt?.trim()) editorPrefills.set(entryId, `${prompt.trim()}\n\n`);
				navigateToEditor(entryId);
			} catch (error) {
				useLayoutStore.setState({ replacedEntryId: null });
				onError?.();
				showErrorToast(error);
			}
		},
		[createDatedDraft],
	);
}
