import { FlashList } from '@shopify/flash-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hash from 'lucide-react-native/icons/hash';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { formatEntryCount } from '@/hooks/use-tag-changes';
import { useTags } from '@/hooks/use-tags';
import type { TagCount } from '@/services/tag/tag-list';
import { navigateToTag } from '@/stores/tag-route-store';
import { formatNumber } from '@/utils/format-number';

import { Page } from '../layout/page';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { ListCell } from '../ui/list-cell';
import { ErrorView, LoadingView, StatusView } from '../ui/status-view';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { Touchable } from '../ui/touchable';
import { useTagMenu } from './use-tag-menu';

const CONTENT_STYLE = { flexGrow: 1, paddingBottom: 64 };
const SCROLL_ANCHORING = { disabled: true };

interface TagRowProps extends TagCount {
	readonly isFirst: boolean;
	readonly isLast: boolean;
	readonly onOpenMenu: () => void;
}

/** The rows of the list together look like one card. */
function TagRow({ tag, entryCount, isFirst, isLast, onOpenMenu }: TagRowProps) {
	return (
		<View
			className={twJoin(
				'mx-4 bg-surface',
				isFirst && 'rounded-t-3xl',
				isLast && 'rounded-b-3xl',
			)}
		>
			{!isFirst && <View className="mx-4 h-px bg-border" />}
			<View className="flex-row items-center pe-2">
				<Touchable
					testID="tag-row"
					aria-label={`${tag}, ${formatEntryCount(entryCount)}`}
					className="min-h-14 flex-1 flex-row items-center gap-3 rounded-3xl py-3 ps-4 pe-2"
					onPress={() => navigateToTag(tag)}
					onLongPress={onOpenMenu}
				>
					<Icon icon={Hash} size={18} tone="muted" />
					<Text variant="strong" className="flex-1 text-left">
						{tag}
					</Text>
					<Text variant="detail">{formatNumber(entryCount)}</Text>
				</Touchable>
				<IconButton
					icon={Ellipsis}
					tone="muted"
					label={`Actions for ${tag}`}
					onPress={onOpenMenu}
				/>
			</View>
		</View>
	);
}

export function TagsPage() {
	const [searchText, setSearchText] = useState('');
	const { data: tags, error, refetch } = useTags(searchText);
	const { openMenu, menuElements } = useTagMenu();
	const pendingView = error ? <ErrorView error={error} onRetry={refetch} /> : <LoadingView />;
	const emptyMessage = searchText
		? 'No tag has that name.'
		: 'No tags yet. Type #anything in an entry to make one.';
	return (
		<Page title="Tags" layout="column">
			<View className="px-4 pb-3">
				<TextField
					label="Find a tag"
					placeholder="Find a tag"
					isLabelHidden
					icon={Search}
					autoCapitalize="none"
					autoComplete="off"
					autoCorrect={false}
					value={searchText}
					onChangeText={setSearchText}
				/>
			</View>
			{menuElements}
			<FlashList
				CellRendererComponent={ListCell}
				data={tags}
				keyExtractor={({ tag }) => tag}
				renderItem={({ item, index }) => (
					<TagRow
						{...item}
						isFirst={index === 0}
						isLast={item === tags?.at(-1)}
						onOpenMenu={() => openMenu(item)}
					/>
				)}
				ListEmptyComponent={
					tags ? <StatusView icon={Hash} message={emptyMessage} /> : pendingView
				}
				maintainVisibleContentPosition={SCROLL_ANCHORING}
				contentContainerStyle={CONTENT_STYLE}
				keyboardShouldPersistTaps="handled"
			/>
		</Page>
	);
}
