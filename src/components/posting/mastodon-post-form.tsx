import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useDeviceValue } from '@/hooks/use-device-value';
import { useRuntime } from '@/hooks/use-runtime';
import { SHARING_QUERY_KEY } from '@/hooks/use-sharing';
import { fetchInstance } from '@/services/mastodon/instance';
import { postStatus } from '@/services/mastodon/post-status';
import { composePostText, countPostCharacters } from '@/services/publishing/post-text';
import { MASTODON_ACCOUNT, type PostLimits } from '@/services/publishing/sharing-values';
import { formatCount } from '@/utils/format-number';

import { Button } from '../ui/button';
import { ChoiceChips } from '../ui/chip';
import { ErrorMessage } from '../ui/error-message';
import { LabelledGroup } from '../ui/row-group';
import { PhotoChoices } from './photo-choices';
import { type PostFormProps, PostTextFields } from './post-text-fields';

const VISIBILITIES = [
	{ value: 'public', label: 'Public', note: 'Anyone can see it.' },
	{
		value: 'unlisted',
		label: 'Quiet public',
		note: 'Anyone can see it, but it stays out of public feeds.',
	},
	{
		value: 'private',
		label: 'Followers',
		note: 'Only followers can see it, so its likes and shares aren’t counted here.',
	},
] as const;

/** The connected account, with the host's current limits where it answers. */
function useMastodonAccount() {
	const [account] = useDeviceValue(MASTODON_ACCOUNT);
	const { data } = useQuery({
		queryKey: [SHARING_QUERY_KEY, 'instance', account?.origin],
		queryFn: account ? () => fetchInstance(account.origin) : skipToken,
	});
	return account && { ...account, limits: data?.limits ?? account.limits };
}

export function MastodonPostForm({ entry, draftState, pageUrl, onPosted }: PostFormProps) {
	const runtime = useRuntime();
	const account = useMastodonAccount();
	const { draft, changeDraft, storeDraft } = draftState;
	const text = composePostText(draft, pageUrl);
	const photoIds = entry.photos.map(({ id }) => id).filter((id) => draft.photoIds.includes(id));
	const posting = useMutation({
		async mutationFn({ maxPhotoBytes }: PostLimits) {
			// The draft's id is the idempotency key, which must outlive a restart.
			await storeDraft();
			const context = { ...runtime, secretStore: runtime.adapters.secretStore };
			await postStatus(context, {
				...draft,
				entryId: entry.id,
				text,
				photoIds,
				maxPhotoBytes,
			});
			await onPosted('Posted to Mastodon');
		},
	});

	if (!account) {
		return (
			<>
				<PostTextFields draftState={draftState} pageUrl={pageUrl} />
				<ErrorMessage error={posting.error} />
				<Button
					label="Connect Mastodon"
					isDisabled={account === undefined}
					onPress={() => {
						posting.reset();
						router.navigate({
							pathname: '/settings/mastodon',
							params: { entryId: entry.id },
						});
					}}
				/>
			</>
		);
	}

	const { handle, limits } = account;
	const remainingCount = limits.maxCharacters - countPostCharacters(text, limits);
	return (
		<>
			<PostTextFields
				draftState={draftState}
				pageUrl={pageUrl}
				readOnly={posting.isPending}
				description={`${formatCount(remainingCount, 'character')} left, as ${handle}`}
				errorMessage={
					remainingCount < 0
						? `${formatCount(-remainingCount, 'character')} too long`
						: undefined
				}
			/>
			<PhotoChoices
				photos={entry.photos}
				selectedIds={photoIds}
				maxCount={limits.maxPhotoCount}
				onChange={(ids) => changeDraft({ photoIds: ids })}
			/>
			<LabelledGroup
				label="Visibility"
				footnote={VISIBILITIES.find(({ value }) => value === draft.visibility)?.note}
			>
				<ChoiceChips
					label="Visibility"
					options={VISIBILITIES}
					value={draft.visibility}
					onChange={(visibility) => changeDraft({ visibility })}
				/>
			</LabelledGroup>
			<ErrorMessage error={posting.error} />
			<Button
				label="Post"
				isBusy={posting.isPending}
				isDisabled={remainingCount < 0 || (!text && photoIds.length === 0)}
				onPress={() => posting.mutate(limits)}
			/>
		</>
	);
}
