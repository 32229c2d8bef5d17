import { useMemo, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { locale } from '@/platform/locale';
import type { PageContent } from '@/services/publishing/page-content';
import type { Entry } from '@/types/entry';
import { formatCount } from '@/utils/format-number';
import { formatEntryTime, listContextItems } from '@common/document/entry-header';
import { listReferencedPhotoIds } from '@common/markdown/photo-references';

import { MarkdownView } from '../markdown/markdown-view';
import { PhotoImage } from '../photo/photo-image';
import { Card } from '../ui/card';
import { LabelledGroup } from '../ui/row-group';
import { Text } from '../ui/text';

const MAX_WINDOW_FRACTION = 0.33;

interface PagePreviewProps {
	readonly entry: Pick<Entry, 'photos'>;
	readonly content: PageContent;
}

/** The whole page, with uncropped photos, in a card that scrolls. */
export function PagePreview({ entry: { photos }, content }: PagePreviewProps) {
	const { text, placeName, weather, photoIds } = content;
	const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
	const [contentHeight, setContentHeight] = useState(0);
	const referencedIds = useMemo(() => listReferencedPhotoIds(text), [text]);
	const { date, weekday, time } = formatEntryTime(content, locale);
	const contextItems = listContextItems(
		{ ...content, context: { ...weather, placeName } },
		locale,
	);
	const renderPhoto = (photoId: string) => {
		const photo = photos.find(({ id }) => id === photoId);
		return photo ? (
			<PhotoImage
				key={photoId}
				photoId={photoId}
				className="w-full rounded-xl"
				style={{ aspectRatio: photo.width / photo.height }}
			/>
		) : null;
	};
	const label =
		photoIds.length > 0 ? `Preview, with ${formatCount(photoIds.length, 'photo')}` : 'Preview';
	return (
		<LabelledGroup
			label={label}
			footnote={
				contentHeight > maxHeight ? 'Scroll the preview to see all of it.' : undefined
			}
		>
			<Card testID="page-preview" className="overflow-hidden p-0">
				<ScrollView
					nestedScrollEnabled
					persistentScrollbar
					onContentSizeChange={(_width, height) => setContentHeight(height)}
					tabIndex={0}
					style={{ maxHeight }}
					contentContainerClassName="gap-3 p-5"
				>
					<View className="gap-0.5">
						<Text variant="label">
							{weekday} · {time}
						</Text>
						<Text variant="subheading" className="text-2xl">
							{date}
						</Text>
						{contextItems.length > 0 && (
							<Text variant="detail">{contextItems.join(' · ')}</Text>
						)}
					</View>
					<MarkdownView text={text} renderPhoto={renderPhoto} />
					{photoIds
						.filter((photoId) => !referencedIds.includes(photoId))
						.map(renderPhoto)}
				</ScrollView>
			</Card>
		</LabelledGroup>
	);
}
