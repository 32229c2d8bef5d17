import { Navigator } from 'expo-router';
import { TabRouter } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from '@/hooks/use-layout';
import { useLayoutStore } from '@/stores/layout-store';

import { Pane } from './panes';
import { TabList } from './tab-list';

function TabPanes() {
	const { state, descriptors } = Navigator.useContext();
	const { bottom } = useSafeAreaInsets();
	const isWide = useIsWideLayout();
	const activeTabName = state.routes[state.index]?.name ?? 'index';
	const [visitedNames, setVisitedNames] = useState([activeTabName]);
	if (!visitedNames.includes(activeTabName)) setVisitedNames([...visitedNames, activeTabName]);
	useEffect(() => useLayoutStore.setState({ activeTabName }), [activeTabName]);

	return (
		<View className="flex-1 bg-background">
			<View className="flex-1">
				{state.routes
					.filter(({ name }) => visitedNames.includes(name))
					.map(({ key, name }) => (
						<Pane key={key} isVisible={name === activeTabName}>
							{descriptors[key]?.render()}
						</Pane>
					))}
			</View>
			{!isWide && (
				<View
					className="items-center border-t border-border pt-2"
					style={{ paddingBottom: Math.max(bottom, 8) }}
				>
					<TabList />
				</View>
			)}
		</View>
	);
}

/** Has no state of its own: `NavigationContent` throws if it renders without its navigator. */
function TabContent() {
	const { NavigationContent } = Navigator.useContext();
	return (
		<NavigationContent>
			<TabPanes />
		</NavigationContent>
	);
}

/** Mounts each tab on its first visit. In the wide layout the side rail replaces the tab bar. */
export function TabNavigator() {
	return (
		<Navigator
			router={TabRouter}
			routerOptions={{ backBehavior: 'fullHistory' }}
			initialRouteName="index"
		>
			<TabContent />
		</Navigator>
	);
}
