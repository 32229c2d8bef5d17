import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { navigateToEntry } from '@/hooks/use-entry-navigation';
import { useSelectedEntries } from '@/hooks/use-map-queries';
import { useToday } from '@/hooks/use-today';
import type { MapSelection } from '@/services/map/pins';
import { formatDayLabel } from '@/utils/format-date';

import { EntryList } from '../entry-list/entry-list';
import { EntryRow } from '../entry-list/entry-row';
import { IconButton } from '../ui/icon-button';
import { LoadingView } from '../ui/status-view';
import { Text } from '../ui/text';

interface SelectionPanelProps {
	readonly selection: MapSelection;
	readonly onClose: () => void;
}

/** The card of the selected pin, or a scrolling list if it holds several entries. */
export function SelectionPanel({ selection, onClose }: SelectionPanelProps) {
	const query = useSelectedEntries(selection);
	const today = useToday();
	const [firstEntry, secondEntry] = query.data ?? [];
	if (!firstEntry && !query.error) return null;
	const onlyEntry = secondEntry ? undefined : firstEntry;
	return (
		<View
			testID="map-selection"
			className={twJoin(
				'absolute start-6 end-6 bottom-6 max-w-[400px] overflow-hidden rounded-3xl bg-overlay shadow-overlay',
				!onlyEntry && 'h-3/5',
			)}
		>
			<View className="flex-row items-center ps-5 pe-2 pt-2">
				<Text variant="subheading" numberOfLines={1} className="flex-1">
					{firstEntry?.placeName ?? 'Written here'}
				</Text>
				<IconButton icon={X} label="Close card" tone="muted" onPress={onClose} />
			</View>
			{onlyEntry ? (
				<View className="gap-2.5 px-4 pb-4">
					<Text variant="label" className="px-1">
						{formatDayLabel(onlyEntry.localDay, today)}
					</Text>
					<EntryRow entry={onlyEntry} onPress={({ id }) => navigateToEntry(id)} />
				</View>
			) : (
				<EntryList query={query} emptyView={<LoadingView />} />
			)}
		</View>
	);
}
