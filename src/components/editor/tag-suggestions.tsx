import Plus from 'lucide-react-native/icons/plus';

import { useTags } from '@/hooks/use-tags';

import { Chip, ChipGroup } from '../ui/chip';
import { LabelledGroup } from '../ui/row-group';

const MAX_SUGGESTION_COUNT = 8;

interface TagSuggestionsProps {
	readonly searchText: string;
	readonly excludedTags: readonly string[];
	readonly onSelect: (tag: string) => void;
}

/** The journal's most used tags that contain `searchText`. */
export function TagSuggestions({ searchText, excludedTags, onSelect }: TagSuggestionsProps) {
	const { data = [] } = useTags(searchText, MAX_SUGGESTION_COUNT + excludedTags.length);
	const tags = data
		.map(({ tag }) => tag)
		.filter((tag) => !excludedTags.includes(tag))
		.slice(0, MAX_SUGGESTION_COUNT);
	if (tags.length === 0) return null;
	return (
		<LabelledGroup label="Suggestions">
			<ChipGroup>
				{tags.map((tag) => (
					<Chip
						key={tag}
						icon={Plus}
						label={tag}
						aria-label={`Add tag ${tag}`}
						onPress={() => onSelect(tag)}
					/>
				))}
			</ChipGroup>
		</LabelledGroup>
	);
}
