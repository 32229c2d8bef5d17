import { useFocusEffect } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { memo, useCallback, useDeferredValue, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { useEntryList } from '@/hooks/use-entry-lists';
import { useIsWideLayout } from '@/hooks/use-layout';
import { MAX_QUERY_LENGTH } from '@/services/search/search-query';
import { useLayoutStore } from '@/stores/layout-store';
import type { EntryFilter } from '@/types/entry';

import { EntryList } from '../entry-list/entry-list';
import { Page } from '../layout/page';
import { IconButton } from '../ui/icon-button';
import { StatusView } from '../ui/status-view';
import { TextField } from '../ui/text-field';
import { SearchFilters } from './search-filters';

interface SearchResultsProps {
	readonly text: string;
	readonly filter: EntryFilter;
}

const SearchResults = memo(function SearchResults({ text, filter }: SearchResultsProps) {
	const query = useEntryList(filter, text);
	return (
		<EntryList
			query={query}
			emptyView={
				<StatusView
					icon={SearchX}
					message="No entries match. Try fewer words or filters."
				/>
			}
		/>
	);
});

export function SearchPage() {
	const [text, setText] = useState('');
	const [filter, setFilter] = useState<EntryFilter>({});
	const searchText = useDeferredValue(text.trim());
	const hasCriteria = searchText !== '' || Object.values(filter).some(Boolean);
	const inputRef = useRef<TextInput>(null);
	// On a phone the keyboard would cover the tab bar that was just pressed.
	const isWide = useIsWideLayout();
	const shortcutCount = useLayoutStore((state) => state.searchShortcutCount);
	useFocusEffect(
		useCallback(() => {
			if (isWide || shortcutCount > 0) inputRef.current?.focus();
		}, [isWide, shortcutCount]),
	);

	return (
		<Page isTab title="Search" layout="list">
			<View className="px-4 pb-1.5">
				<TextField
					ref={inputRef}
					label="Search entries"
					placeholder="Words, places, tags"
					isLabelHidden
					icon={Search}
					enterKeyHint="search"
					autoCapitalize="none"
					autoComplete="off"
					autoCorrect={false}
					maxLength={MAX_QUERY_LENGTH}
					value={text}
					onChangeText={setText}
					trailing={
						text !== '' && (
							<IconButton
								icon={X}
								size={18}
								tone="muted"
								label="Clear search"
								onPress={() => setText('')}
							/>
						)
					}
				/>
			</View>
			<SearchFilters filter={filter} onChange={setFilter} />
			{hasCriteria ? (
				<SearchResults text={searchText} filter={filter} />
			) : (
				<StatusView
					icon={Search}
					message="Find any word you have written. Put a phrase in quotes to match it exactly."
				/>
			)}
		</Page>
	);
}
