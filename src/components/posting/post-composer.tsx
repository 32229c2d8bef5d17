import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import { useDeviceValue } from '@/hooks/use-device-value';
import { usePostDraft } from '@/hooks/use-post-draft';
import { useKnownPage } from '@/hooks/use-sharing';
import { createPostExcerpt, DEFAULT_TEXT_LIMITS } from '@/services/publishing/post-text';
import { POST_DRAFTS, type PostDraft, type PostLimits } from '@/services/publishing/sharing-values';
import { requestConfirmation } from '@/stores/confirmation-store';
import { showErrorToast, showToast } from '@/stores/toast';
import type { Entry } from '@/types/entry';

import { Button } from '../ui/button';
import { ChoiceChips } from '../ui/chip';
import { MastodonPostForm } from './mastodon-post-form';
import { SharedPostForm } from './shared-post-form';

const DESTINATIONS = [
	{ value: 'mastodon', label: 'Mastodon' },
	{ value: 'other', label: 'Another network' },
];

interface PostComposerProps {
	readonly entry: Entry;
	readonly storedDraft: PostDraft | undefined;
	/** Those of the connected Mastodon host. */
	readonly limits: PostLimits | undefined;
}

export function PostComposer({ entry, storedDraft, limits }: PostComposerProps) {
	const navigation = useNavigation();
	const [destination, setDestination] = useState('mastodon');
	const [drafts] = useDeviceValue(POST_DRAFTS);
	const page = useKnownPage(entry.id);
	const draftState = usePostDraft(entry.id, storedDraft, () =>
		createPostExcerpt(entry.text, limits ?? DEFAULT_TEXT_LIMITS),
	);
	const finishPost = async (message: string) => {
		await draftState.discardDraft();
		showToast(message);
		if (navigation.isFocused()) router.dismissTo(`/entry/${entry.id}`);
	};
	const confirmDiscard = async () => {
		const isConfirmed = await requestConfirmation({
			title: 'Discard this draft?',
			message: 'The post starts again from the entry’s text.',
			confirmLabel: 'Discard',
			isDestructive: true,
		});
		if (isConfirmed) await draftState.discardDraft();
	};
	const Form = destination === 'mastodon' ? MastodonPostForm : SharedPostForm;
	return (
		<>
			<ChoiceChips
				label="Network"
				options={DESTINATIONS}
				value={destination}
				onChange={setDestination}
			/>
			<Form
				entry={entry}
				draftState={draftState}
				pageUrl={page?.removal ? undefined : page?.url}
				onPosted={finishPost}
			/>
			{drafts?.[entry.id] && (
				<Button
					variant="dangerGhost"
					label="Discard draft"
					onPress={() => void confirmDiscard().catch(showErrorToast)}
				/>
			)}
		</>
	);
}
