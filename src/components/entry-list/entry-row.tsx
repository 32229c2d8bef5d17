import Star from 'lucide-react-native/icons/star';
import { Text as NativeText, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { useEntryFont } from '@/hooks/use-entry-font';
import { locale } from '@/platform/locale';
import { useLayoutStore } from '@/stores/layout-store';
import { navigateToTag } from '@/stores/tag-route-store';
import type { EntryListItem } from '@/types/entry';
import { formatInstant } from '@/utils/format-date';
import { formatBriefWeather } from '@common/context-format';
import { isolateDirection } from '@common/markdown/text-direction';

import { useHasDetailPane, useIsPaneVisible } from '../layout/panes';
import { describePhotos, RowThumbnail } from '../photo/row-thumbnail';
import { SelectionMark } from '../selection/selection-mark';
import { EntrySyncGlyph } from '../sync/sync-glyph';
import { describeDaysLeft } from '../trash/days-left';
import { CARD_CLASS_NAME } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable, type TouchableProps } from '../ui/touchable';
import { SnippetText } from './snippet-text';

const MAX_VISIBLE_TAGS = 3;

export interface EntryRowProps {
	readonly entry: EntryListItem;
	/** Undefined outside selection mode. */
	readonly isSelected?: boolean;
	readonly onPress: (entry: EntryListItem) => void;
	readonly onLongPress?: (entry: EntryListItem) => void;
}

function EntrySnippet({ entry }: Pick<EntryRowProps, 'entry'>) {
	const { faces } = useEntryFont();
	return (
		<SnippetText
			text={entry.preview || describePhotos(entry)}
			tone={entry.preview ? undefined : 'muted'}
		>
			{entry.snippet?.map(({ text, isMatch }, index) =>
				isMatch ? (
					<Text
						key={index}
						testID="search-match"
						variant="entry"
						className="rounded-sm bg-highlight"
						style={faces.bold}
					>
						{text}
					</Text>
				) : (
					text
				),
			)}
		</SnippetText>
	);
}

function EntryDetails({ entry, isSelected, onLongPress }: Omit<EntryRowProps, 'onPress'>) {
	const details = [
		formatInstant(entry.createdAt, 'time', entry.timeZone),
		entry.placeName && isolateDirection(entry.placeName),
		formatBriefWeather(entry, locale),
	];
	return (
		<View className="flex-row items-center gap-2">
			<Text variant="caption" numberOfLines={1} className="flex-1">
				{details.filter(Boolean).join(' · ')}
				{/* A shortcut for pointers only: a control may not contain another, and the entry has the same links. */}
				{entry.tags.slice(0, MAX_VISIBLE_TAGS).map((tag, index) => (
					<NativeText
						key={index}
						accessibilityRole="none"
						onPress={isSelected === undefined ? () => navigateToTag(tag) : undefined}
						onLongPress={
							isSelected === undefined ? () => onLongPress?.(entry) : undefined
						}
					>
						{`${index === 0 ? ' ·' : ''} #${isolateDirection(tag)}`}
					</NativeText>
				))}
			</Text>
			{entry.deletedAt !== null && (
				<Text variant="caption" tone="foreground">
					{describeDaysLeft(entry.deletedAt)}
				</Text>
			)}
			<EntrySyncGlyph entry={entry} />
			{entry.starred && (
				<View role="img" aria-label="Starred">
					<Icon icon={Star} size={14} tone="star" isFilled />
				</View>
			)}
		</View>
	);
}

/** A covered list stays mounted, so only the cards on screen carry the test id. */
function RowTouchable(props: TouchableProps) {
	return <Touchable testID={useIsPaneVisible() ? 'entry-row' : undefined} {...props} />;
}

/** The card of an entry in any list. */
export function EntryRow({ entry, isSelected, onPress, onLongPress }: EntryRowProps) {
	const hasDetailPane = useHasDetailPane();
	const isOpen = useLayoutStore(({ openEntryId }) => openEntryId === entry.id) && hasDetailPane;
	return (
		<RowTouchable
			role={isSelected === undefined ? 'link' : 'checkbox'}
			aria-checked={isSelected}
			onPress={() => onPress(entry)}
			onLongPress={onLongPress && (() => onLongPress(entry))}
			className={twJoin(
				CARD_CLASS_NAME,
				'gap-2 border',
				isOpen ? 'border-muted' : 'border-transparent',
			)}
		>
			<View className="flex-row gap-3">
				{isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
				<View className="flex-1">
					<EntrySnippet entry={entry} />
				</View>
				<RowThumbnail entry={entry} />
			</View>
			<EntryDetails entry={entry} isSelected={isSelected} onLongPress={onLongPress} />
		</RowTouchable>
	);
}
