import { useMutation, useQuery } from '@tanstack/react-query';

import { countTaggedEntries, replaceTag, undoTagReplacement } from '@/services/tag/tag-replacement';
import { requestConfirmation } from '@/stores/confirmation-store';
import { retargetTagRoutes } from '@/stores/tag-route-store';
import { showErrorToast, showToast } from '@/stores/toast';
import { formatCount } from '@/utils/format-number';

import { RECORDS_QUERY_KEY } from './query-keys';
import { useOpenJournal } from './use-runtime';

export function formatEntryCount(entryCount: number): string {
	return formatCount(entryCount, 'entry', 'entries');
}

export function useTaggedEntryCount(tag: string): number | undefined {
	const journal = useOpenJournal();
	return useQuery({
		queryKey: [RECORDS_QUERY_KEY, 'tag-count', tag],
		queryFn: () => countTaggedEntries(journal, tag),
		gcTime: 0,
	}).data;
}

interface TagChange {
	readonly tag: string;
	/** Null removes the tag. */
	readonly newTag: string | null;
}

/** Renames, merges or removes a tag. A merge or removal asks first; each offers an undo. */
export function useTagChange() {
	const journal = useOpenJournal();

	async function confirmChange({ tag, newTag }: TagChange): Promise<boolean> {
		const affected = formatEntryCount(await countTaggedEntries(journal, tag));
		if (newTag === null) {
			return requestConfirmation({
				title: 'Remove this tag?',
				message: `#${tag} comes off ${affected}. Where you typed it, the word stays without its #.`,
				confirmLabel: 'Remove',
				isDestructive: true,
			});
		}
		const existingCount = await countTaggedEntries(journal, newTag);
		if (existingCount === 0) return true;
		return requestConfirmation({
			title: 'Merge these tags?',
			message: `#${tag} (${affected}) becomes part of #${newTag} (${formatEntryCount(existingCount)}).`,
			confirmLabel: 'Merge',
		});
	}

	async function applyChange({ tag, newTag }: TagChange): Promise<void> {
		const replacement = await replaceTag(journal, tag, newTag);
		const revertRoutes = retargetTagRoutes(tag, newTag ?? tag);
		const undoChange = async () => {
			const skippedCount = await undoTagReplacement(journal, replacement);
			revertRoutes();
			showToast(
				skippedCount > 0
					? `Undone, except in ${formatEntryCount(skippedCount)} changed since`
					: 'Undone',
			);
		};
		showToast(
			`${newTag === null ? 'Removed from' : 'Changed in'} ${formatEntryCount(replacement.size)}`,
			{
				label: 'Undo',
				onPress: () => void undoChange().catch(showErrorToast),
			},
		);
	}

	const { mutateAsync, isPending } = useMutation({ mutationFn: applyChange });
	const changeTag = async (change: TagChange) => {
		if (change.newTag !== change.tag && (await confirmChange(change)))
			await mutateAsync(change);
	};
	return {
		isPending,
		requestChange: (change: TagChange) => void changeTag(change).catch(showErrorToast),
	};
}
