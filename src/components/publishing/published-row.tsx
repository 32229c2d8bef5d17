import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useMemo } from 'react';

import { useEntryQuery } from '@/hooks/use-entry';
import { navigateToEntry } from '@/hooks/use-entry-navigation';
import { isPageOutdated } from '@/services/publishing/page-content';
import type { KnownPage } from '@/services/publishing/sharing-values';
import type { Entry } from '@/types/entry';
import { formatInstant, formatLocalDay } from '@/utils/format-date';
import { formatCount } from '@/utils/format-number';
import { cutExcerpt } from '@common/excerpt';
import { summarizeMarkdown } from '@common/markdown/summary';

import { SnippetText } from '../entry-list/snippet-text';
import { Card } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { formatLink } from './link-actions';

const EXCERPT_LENGTH = 200;
const PARSED_LENGTH = 2000;

function describePage(page: KnownPage, entry: Entry | null | undefined) {
	const views = formatCount(page.views, 'view');
	if (!entry)
		return {
			title: `Published ${formatInstant(page.publishedAt, 'short')}`,
			excerpt: formatLink(page.url),
			status: views,
		};
	return {
		title: formatLocalDay(entry.localDay, 'short'),
		excerpt: cutExcerpt(
			summarizeMarkdown(entry.text.slice(0, PARSED_LENGTH)).plainText,
			0,
			EXCERPT_LENGTH,
		),
		status: isPageOutdated(entry, page) ? `${views} · Edited since it was published` : views,
	};
}

interface PublishedRowProps {
	readonly page: KnownPage;
	readonly onShowLink: () => void;
}

export function PublishedRow({ page, onShowLink }: PublishedRowProps) {
	const entry = useEntryQuery(page.entryId).data;
	const { title, excerpt, status } = useMemo(() => describePage(page, entry), [page, entry]);
	return (
		<Card testID="published-row" className="mb-2 flex-row items-center p-0 pe-2">
			<Touchable
				className="flex-1 gap-1 rounded-3xl p-4"
				onPress={entry ? () => navigateToEntry(entry.id) : onShowLink}
			>
				<Text variant="subheading">{title}</Text>
				{excerpt ? <SnippetText text={excerpt} numberOfLines={2} /> : null}
				<Text variant="detail" tone={page.removal ? 'danger' : undefined}>
					{page.removal ? 'Still up, waiting to be taken down' : status}
				</Text>
			</Touchable>
			<IconButton
				icon={Ellipsis}
				tone="muted"
				label="Link and options"
				onPress={onShowLink}
			/>
		</Card>
	);
}
