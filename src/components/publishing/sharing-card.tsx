import Globe from 'lucide-react-native/icons/globe';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo } from 'react';
import { View } from 'react-native';

import { useEntryStats } from '@/hooks/use-sharing';
import { isPageOutdated } from '@/services/publishing/page-content';
import type { KnownPage, SocialPost } from '@/services/publishing/sharing-values';
import type { Entry } from '@/types/entry';
import { formatInstant } from '@/utils/format-date';
import { formatNumber } from '@/utils/format-number';

import { Button } from '../ui/button';
import { ListRow } from '../ui/list-row';
import { Notice } from '../ui/notice';
import { RowGroup } from '../ui/row-group';
import { Text } from '../ui/text';
import { DelayedRemovalNotice } from './delayed-removal-notice';
import { formatLink } from './link-actions';
import { PostRow } from './post-row';

function Statistic({
	label,
	count = null,
}: {
	readonly label: string;
	readonly count?: number | null;
}) {
	const value = count === null ? null : formatNumber(count);
	return (
		<View
			accessible
			role="group"
			aria-label={`${label}: ${value ?? 'not known'}`}
			className="min-w-20 grow basis-0 items-center"
		>
			<Text
				variant="subheading"
				tone={value === null ? 'muted' : undefined}
				className="text-3xl"
			>
				{value ?? '–'}
			</Text>
			<Text variant="label">{label}</Text>
		</View>
	);
}

function describeCounts(
	{ data, isError, isEnabled }: ReturnType<typeof useEntryStats>,
	posts: readonly SocialPost[],
): string {
	if (!isEnabled) return 'Numbers are updated while this entry syncs with your server.';
	if (isError) return 'These numbers couldn’t be updated just now.';
	const refreshTimes = data?.posts.flatMap(({ refreshedAt }) => refreshedAt ?? []) ?? [];
	if (refreshTimes.length > 0)
		return `Likes and shares as of ${formatInstant(Math.min(...refreshTimes), 'dateTime')}. They update at most every 6 hours.`;
	return posts.some(({ hasPublicCounts }) => hasPublicCounts)
		? 'Mastodon hasn’t reported likes and shares yet.'
		: 'Likes and shares come from public Mastodon posts.';
}

interface SharingCardProps {
	readonly entry: Entry;
	readonly page: KnownPage | undefined;
	readonly posts: readonly SocialPost[];
	readonly onOpenPage: () => void;
}

export function SharingCard({ entry, page, posts, onOpenPage }: SharingCardProps) {
	const query = useEntryStats(entry, [page?.slug, ...posts.map(({ id }) => id)]);
	const stats = query.data;
	const isOutdated = useMemo(
		() => page && !page.removal && isPageOutdated(entry, page),
		[entry, page],
	);
	return (
		<View testID="entry-sharing" className="gap-3">
			<RowGroup label="Sharing" footnote={describeCounts(query, posts)}>
				<View className="flex-row flex-wrap gap-2 p-4">
					<Statistic
						label="Views"
						count={page && Math.max(page.views, stats?.views ?? 0)}
					/>
					<Statistic label="Likes" count={stats?.likes} />
					<Statistic label="Shares" count={stats?.shares} />
				</View>
				{page && (
					<ListRow
						icon={Globe}
						title="Web page"
						description={formatLink(page.url)}
						onPress={onOpenPage}
					/>
				)}
				{posts.map((post) => (
					<PostRow
						key={post.id}
						post={post}
						stats={stats?.posts.find(({ id }) => id === post.id)}
					/>
				))}
			</RowGroup>
			{isOutdated && (
				<Notice
					icon={RefreshCw}
					title="Edited since it was published"
					message="The page still shows the earlier version."
				>
					<Button isCompact label="Update page" onPress={onOpenPage} />
				</Notice>
			)}
			<DelayedRemovalNotice entryId={entry.id} />
		</View>
	);
}
