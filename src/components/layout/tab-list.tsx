import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { navigateFromRoot } from '@/hooks/use-entry-navigation';
import { playHaptic } from '@/platform/haptics';
import { useLayoutStore } from '@/stores/layout-store';

import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';
import { TABS } from './tab-definitions';

const TAB_SIZE = 48;
const TAB_GAP = 12;
const TAB_STYLE = { width: TAB_SIZE, height: TAB_SIZE };

/** Icon-only tabs with a round indicator that slides to the selected one. */
export function TabList({ isVertical = false }: { readonly isVertical?: boolean }) {
	const activeTabName = useLayoutStore((layout) => layout.activeTabName);
	const activeIndex = TABS.findIndex(({ routeName }) => routeName === activeTabName);
	const indicatorStyle = useAnimatedStyle(() => {
		const offset = withTiming(activeIndex * (TAB_SIZE + TAB_GAP), { duration: 200 });
		return { transform: [isVertical ? { translateY: offset } : { translateX: offset }] };
	});

	return (
		<View role="tablist" style={{ flexDirection: isVertical ? 'column' : 'row', gap: TAB_GAP }}>
			<Animated.View style={[{ position: 'absolute' }, indicatorStyle]}>
				<View className="rounded-full bg-default" style={TAB_STYLE} />
			</Animated.View>
			{TABS.map(({ href, label, icon }, index) => (
				<Touchable
					key={href}
					role="tab"
					aria-label={label}
					aria-selected={index === activeIndex}
					className="items-center justify-center rounded-full"
					style={TAB_STYLE}
					onPress={() => {
						playHaptic('selection');
						navigateFromRoot(href);
					}}
				>
					<Icon
						icon={icon}
						size={22}
						tone={index === activeIndex ? 'foreground' : 'muted'}
					/>
				</Touchable>
			))}
		</View>
	);
}
