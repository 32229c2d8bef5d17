import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { View } from 'react-native';

import { useJournalBounds, usePins } from '@/hooks/use-map-queries';
import { isMapAvailable } from '@/platform/map-availability';
import type { MapSelection } from '@/services/map/pins';
import type { Bounds, Pin, Viewport } from '@/types/geography';

import { Page } from '../layout/page';
import { createLazyComponent } from '../ui/lazy-component';
import { ErrorView, LoadingView, StatusView } from '../ui/status-view';
import { PlaceList } from './place-list';
import { SelectionPanel } from './selection-panel';

const PinMap = createLazyComponent(async () => (await import('./map-views')).PinMap);
const NO_PINS: readonly Pin[] = [];

function MapContent({ bounds }: { readonly bounds: Bounds }) {
	const [viewport, setViewport] = useState<Viewport | null>(null);
	const [selection, setSelection] = useState<MapSelection | null>(null);
	const { data: pins = NO_PINS, error, refetch } = usePins(viewport);
	if (error) return <ErrorView error={error} onRetry={refetch} />;
	return (
		<View className="flex-1">
			{isMapAvailable ? (
				<View className="mx-4 mb-4 flex-1 overflow-hidden rounded-3xl border border-border">
					<PinMap
						initialBounds={bounds}
						pins={pins}
						onViewportChange={setViewport}
						onSelect={setSelection}
					/>
				</View>
			) : (
				<PlaceList onSelect={setSelection} />
			)}
			{selection && (
				<SelectionPanel selection={selection} onClose={() => setSelection(null)} />
			)}
		</View>
	);
}

export function MapPage() {
	const { data: bounds, error, isPending, refetch } = useJournalBounds();
	return (
		<Page isTab title="Map" layout="fill">
			{isPending && <LoadingView />}
			{error && !bounds && <ErrorView error={error} onRetry={refetch} />}
			{bounds === null && (
				<StatusView
					icon={MapPin}
					message="Entries with a place appear here. Allow location when you write, or add a place by hand."
				/>
			)}
			{bounds && <MapContent bounds={bounds} />}
		</Page>
	);
}
