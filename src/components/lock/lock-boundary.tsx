import { useNavigationContainerRef } from 'expo-router';
import type { NavigationState, PartialState } from 'expo-router/react-navigation';
import { type ReactNode, useEffect } from 'react';

import { useConfirmationStore } from '@/stores/confirmation-store';
import { useLockStore } from '@/stores/lock-store';

import { LockPage } from './lock-page';
import { dismissNativeSheets } from './native-sheets';
import { SwitcherCover } from './switcher-cover';

type NavigatorState = NavigationState | PartialState<NavigationState>;

/**
 * The tab navigator clears its state when it unmounts. This copies it back from `saved`, unless a
 * link has given its route other params meanwhile.
 */
function restoreNestedState<State extends NavigatorState>(
	current: State,
	saved: NavigatorState,
): State {
	const routes = current.routes.map((route) => {
		const savedRoute = saved.routes.find(({ key }) => key === route.key);
		if (!savedRoute?.state) return route;
		if (route.state)
			return { ...route, state: restoreNestedState(route.state, savedRoute.state) };
		return route.params === savedRoute.params ? savedRoute : route;
	});
	return { ...current, routes };
}

function dismissOverlays(): void {
	dismissNativeSheets();
	useConfirmationStore.getState().request?.resolve(false);
	useConfirmationStore.setState({ request: null });
}

/** Unmounts `children` while the journal is locked. An editor saves its draft as it unmounts. */
export function LockBoundary({ children }: { readonly children: ReactNode }) {
	const isLocked = useLockStore((state) => state.isLocked);
	const container = useNavigationContainerRef();
	useEffect(() => {
		let stateAtLocking: NavigationState | undefined;
		// A store listener runs before React has unmounted or mounted anything.
		return useLockStore.subscribe((state, previous) => {
			if (state.isLocked === previous.isLocked) return;
			if (state.isLocked) {
				stateAtLocking = container.getRootState();
				dismissOverlays();
			} else if (stateAtLocking) {
				container.resetRoot(restoreNestedState(container.getState(), stateAtLocking));
			}
		});
	}, [container]);

	if (isLocked) return <LockPage />;
	return (
		<>
			{children}
			<SwitcherCover />
		</>
	);
}
