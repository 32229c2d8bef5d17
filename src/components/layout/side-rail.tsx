import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMark } from '../ui/app-mark';
import { TabList } from './tab-list';

export function SideRail() {
	const { top } = useSafeAreaInsets();
	return (
		<View
			role="navigation"
			className="w-[76px] items-center gap-6 border-e border-border"
			style={{ paddingTop: top + 18 }}
		>
			<AppMark size={64} />
			<TabList isVertical />
		</View>
	);
}
