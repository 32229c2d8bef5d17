import { noop } from 'es-toolkit/function/noop';
import AtSign from 'lucide-react-native/icons/at-sign';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';

import { useOpenJournal } from '@/hooks/use-runtime';
import type { Journal } from '@/services/journal';
import type { SocialPost } from '@/services/publishing/sharing-values';
import { fetchEntryStats } from '@/services/publishing/social-posts';
import { deleteRecord } from '@/services/record/record-type';
import { apiClient, canSync, useAccountStore } from '@/stores/account-store';
import { requestConfirmation } from '@/stores/confirmation-store';
import { showErrorToast } from '@/stores/toast';
import { formatInstant } from '@/utils/format-date';
import { formatCount } from '@/utils/format-number';
import type { PostStats } from '@common/api/publishing';

import { copyText } from '../entry/copy-text';
import { ListRow } from '../ui/list-row';
import { MenuSheet } from '../ui/menu-sheet';
import { formatLink, openLink } from './link-actions';

async function confirmLinkRemoval(
	journal: Journal,
	{ id, entryId, network }: SocialPost,
): Promise<void> {
	const isConfirmed = await requestConfirmation({
		title: 'Remove this link?',
		message: `The post itself stays on ${network} until you delete it there.`,
		confirmLabel: 'Remove',
		isDestructive: true,
	});
	if (!isConfirmed) return;
	await deleteRecord(journal, id);
	// Unregisters the post now, since the card that would do so may be gone with it.
	if (canSync(useAccountStore.getState()))
		await fetchEntryStats(journal, apiClient, entryId).catch(noop);
}

export function PostRow({
	post,
	stats,
}: {
	readonly post: SocialPost;
	readonly stats?: PostStats;
}) {
	const journal = useOpenJournal();
	const [isOpen, setIsOpen] = useState(false);
	const { network, postUrl, postedAt } = post;
	const details = [
		formatInstant(postedAt, 'short'),
		typeof stats?.likes === 'number' && formatCount(stats.likes, 'like'),
		typeof stats?.shares === 'number' && formatCount(stats.shares, 'share'),
	];
	return (
		<>
			<ListRow
				icon={AtSign}
				title={network}
				description={details.filter(Boolean).join(' · ')}
				onPress={() => setIsOpen(true)}
			/>
			<MenuSheet
				title={network}
				description={formatLink(postUrl)}
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
				actions={[
					{ title: 'Open post', icon: ExternalLink, onSelect: () => openLink(postUrl) },
					{ title: 'Copy link', icon: Copy, onSelect: () => copyText(postUrl) },
					{
						title: 'Remove link',
						icon: Unlink,
						isDestructive: true,
						onSelect: () =>
							void confirmLinkRemoval(journal, post).catch(showErrorToast),
					},
				]}
			/>
		</>
	);
}
