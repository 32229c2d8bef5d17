import { FlashList } from '@shopify/flash-list';
import MapPin from 'lucide-react-native/icons/map-pin';

import { usePlaces } from '@/hooks/use-map-queries';
import type { MapSelection } from '@/services/map/pins';
import { formatCount } from '@/utils/format-number';

import { Card } from '../ui/card';
import { ListCell } from '../ui/list-cell';
import { ListRow } from '../ui/list-row';
import { ErrorView, LoadingView } from '../ui/status-view';

/** Replaces the map in a phone build that has no Google Maps key. */
export function PlaceList({ onSelect }: { readonly onSelect: (selection: MapSelection) => void }) {
	const { data: places, error, refetch } = usePlaces();
	if (error) return <ErrorView error={error} onRetry={refetch} />;
	return (
		<FlashList
			CellRendererComponent={ListCell}
			data={places}
			ListEmptyComponent={<LoadingView />}
			renderItem={({ item: { placeName, entryCount } }) => (
				<Card className="mx-4 mb-2.5 p-0">
					<ListRow
						icon={MapPin}
						title={placeName ?? 'Unnamed places'}
						description={formatCount(entryCount, 'entry', 'entries')}
						onPress={() => onSelect({ placeName })}
					/>
				</Card>
			)}
		/>
	);
}
