import { useEffect } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from '@/hooks/use-layout';
import { useLayoutStore } from '@/stores/layout-store';

import { KeyboardShortcuts } from './keyboard-shortcuts';
import { DetailPaneContext, type NavigatorLayoutProps, Pane } from './panes';
import { SideRail } from './side-rail';

const TABLET_MIN_SIDE = 600;

type Route = NavigatorLayoutProps['state']['routes'][number];

function getEntryId(route: Route | undefined): string | null {
	return route?.name.startsWith('entry/') && route.params && 'id' in route.params
		? String(route.params.id)
		: null;
}

/**
 * Draws the root stack. A phone uses the native stack (`children`). Browsers and tablets use panes
 * at every width, so that resizing or rotating never remounts an open editor.
 */
export function StackLayout({ state, descriptors, children }: NavigatorLayoutProps) {
	const { width, height } = useWindowDimensions();
	const { left, right } = useSafeAreaInsets();
	const isFullScreen = useLayoutStore((layout) => layout.isFullScreen);
	const isWide = useIsWideLayout();
	const topRoute = state.routes[state.index];
	const openEntryId = getEntryId(topRoute);
	useEffect(() => useLayoutStore.setState({ openEntryId, replacedEntryId: null }), [openEntryId]);

	if (Platform.OS !== 'web' && Math.min(width, height) < TABLET_MIN_SIDE) return children;

	const isSignIn = topRoute?.name === 'sign-in';
	const hasRail = isWide && !isFullScreen && !isSignIn;
	const hasDetailPane = isWide && openEntryId !== null;
	const listRoute = hasDetailPane
		? state.routes.findLast((route) => getEntryId(route) === null)
		: undefined;
	return (
		<View
			className="flex-1 flex-row bg-background"
			style={{ paddingLeft: left, paddingRight: right }}
		>
			{hasRail && <SideRail />}
			<View role="main" className="flex-1 flex-row">
				<DetailPaneContext value={hasDetailPane}>
					{state.routes.map((route) => (
						<Pane
							key={route.key}
							isVisible={route === topRoute || (route === listRoute && !isFullScreen)}
							isTop={route === topRoute}
							isBesideDetail={route === listRoute}
						>
							{descriptors[route.key]?.render()}
						</Pane>
					))}
				</DetailPaneContext>
			</View>
			{!isSignIn && <KeyboardShortcuts />}
		</View>
	);
}
