import { View } from 'react-native';

import { isMapAvailable } from '@/platform/map-availability';
import type { Entry } from '@/types/entry';

import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { createLazyComponent } from '../ui/lazy-component';
import { Text } from '../ui/text';
import { describeContextItems } from './context-items';

const EntryMap = createLazyComponent(async () => (await import('../map/map-views')).EntryMap);

/** The entry page's context, under a small map if the entry has coordinates. */
export function EntryContextCard({ entry }: { readonly entry: Entry }) {
	const { lat, lng } = entry.context;
	const items = describeContextItems(entry.context).filter(({ label }) => label !== '');
	if (items.length === 0) return null;
	return (
		<Card testID="entry-context" className="p-2">
			{isMapAvailable && lat !== null && lng !== null && (
				<View
					testID="entry-map"
					className="min-h-40 overflow-hidden rounded-2xl border border-border"
				>
					<EntryMap key={`${lat} ${lng}`} lat={lat} lng={lng} />
				</View>
			)}
			<View className="flex-row flex-wrap gap-x-5 gap-y-2.5 p-3">
				{items.map(({ item, icon, label }) => (
					<View key={item} className="max-w-full flex-row items-center gap-2">
						<Icon icon={icon} size={16} tone="muted" />
						<Text variant="detail" tone="foreground" className="shrink">
							{label}
						</Text>
					</View>
				))}
			</View>
		</Card>
	);
}
