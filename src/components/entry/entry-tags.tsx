import Hash from 'lucide-react-native/icons/hash';

import { navigateToTag } from '@/stores/tag-route-store';
import type { Entry } from '@/types/entry';

import { Chip, ChipGroup } from '../ui/chip';
import { LabelledGroup } from '../ui/row-group';

export function EntryTags({ entry }: { readonly entry: Entry }) {
	if (entry.tags.length === 0) return null;
	return (
		<LabelledGroup label="Tags">
			<ChipGroup>
				{entry.tags.map((tag) => (
					<Chip
						key={tag}
						testID="entry-tag"
						icon={Hash}
						label={tag}
						onPress={() => navigateToTag(tag)}
					/>
				))}
			</ChipGroup>
		</LabelledGroup>
	);
}
