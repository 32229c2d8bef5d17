import { omit } from 'es-toolkit/object/omit';
import { useState } from 'react';

import {
	POST_DRAFTS,
	type PostDraft,
	updateDeviceValue,
} from '@/services/publishing/sharing-values';
import { showErrorToast } from '@/stores/toast';

import { useOpenJournal } from './use-runtime';

export type PostDraftState = ReturnType<typeof usePostDraft>;

/** The post being written for `entryId`. From its first change it is stored on this device. */
export function usePostDraft(
	entryId: string,
	storedDraft: PostDraft | undefined,
	createExcerpt: () => string,
) {
	const journal = useOpenJournal();
	const createDraft = (): PostDraft => ({
		id: journal.generateId(),
		text: createExcerpt(),
		hasPageLink: false,
		photoIds: [],
		visibility: 'public',
	});
	const [draft, setDraft] = useState(() => storedDraft ?? createDraft());
	const storeDraft = (value = draft) =>
		updateDeviceValue(journal, POST_DRAFTS, (drafts) => ({ ...drafts, [entryId]: value }));
	return {
		draft,
		storeDraft,
		changeDraft(changes: Partial<PostDraft>): void {
			const changedDraft = { ...draft, ...changes };
			setDraft(changedDraft);
			storeDraft(changedDraft).catch(showErrorToast);
		},
		async discardDraft(): Promise<void> {
			await updateDeviceValue(journal, POST_DRAFTS, (drafts) => omit(drafts, [entryId]));
			setDraft(createDraft());
		},
	};
}
