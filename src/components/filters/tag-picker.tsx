import Hash from 'lucide-react-native/icons/hash';
import { useState } from 'react';

import { useTags } from '@/hooks/use-tags';

import { Chip, ChipGroup } from '../ui/chip';
import { LoadingView } from '../ui/status-view';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';

const MAX_VISIBLE_TAGS = 40;

interface TagPickerProps {
	readonly selectedTags: readonly string[];
	readonly onToggle: (tag: string) => void;
}

/** The journal's most used tags, with a field that finds the others. */
export function TagPicker({ selectedTags, onToggle }: TagPickerProps) {
	const [searchText, setSearchText] = useState('');
	const { data } = useTags(searchText, MAX_VISIBLE_TAGS);
	if (!data) return <LoadingView />;

	const tags = [...new Set([...data.map(({ tag }) => tag), ...selectedTags])];
	return (
		<>
			<TextField
				label="Find a tag"
				placeholder="Find a tag"
				isLabelHidden
				icon={Hash}
				autoCapitalize="none"
				autoCorrect={false}
				value={searchText}
				onChangeText={setSearchText}
			/>
			{tags.length === 0 ? (
				<Text tone="muted" className="px-1">
					{searchText
						? 'No tag has that name.'
						: 'No tags yet. Type #anything in an entry to make one.'}
				</Text>
			) : (
				<ChipGroup>
					{tags.map((tag) => (
						<Chip
							key={tag}
							role="checkbox"
							label={tag}
							isSelected={selectedTags.includes(tag)}
							onPress={() => onToggle(tag)}
						/>
					))}
				</ChipGroup>
			)}
		</>
	);
}
