import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';

import { useAdjacentEntries } from '@/hooks/use-looking-back';

import { IconButton } from '../ui/icon-button';

/** Steps the entry page down and up the Timeline, without adding to the navigation history. */
export function AdjacentEntryButtons({ entryId }: { readonly entryId: string }) {
	const { olderId, newerId } = useAdjacentEntries(entryId) ?? {};
	const buttons = [
		{ label: 'Previous entry', icon: ChevronDown, id: olderId },
		{ label: 'Next entry', icon: ChevronUp, id: newerId },
	];
	return buttons.map(({ id, ...props }) => (
		<IconButton
			key={props.label}
			disabled={!id}
			onPress={() => id && router.setParams({ id })}
			{...props}
		/>
	));
}
