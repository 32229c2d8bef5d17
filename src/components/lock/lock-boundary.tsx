import { useNavigationContainerRef } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';

import { useConfirmationStore } from '@/stores/confirmation-store';
import { useLockStore } from '@/stores/lock-store';

import { LockPage } from './lock-page';
import { dismissNativeSheets } from './native-sheets';
import { SwitcherCover } from './switcher-cover';

/** Calls `listener` when the journal locks, before anything has unmounted. */
function subscribeToLocking(listener: () => void): () => void {
	return useLockStore.subscribe((state, previous) => {
		if (state.isLocked && !previous.isLocked) listener();
	});
}

function dismissOverlays(): void {
	dismissNativeSheets();
	useConfirmationStore.getState().request?.resolve(false);
	useConfirmationStore.setState({ request: null });
}

/** The tab navigator clears its state when it unmounts. This puts it back for the next mount. */
function useNavigationRetention(isLocked: boolean): void {
	const container = useNavigationContainerRef();
	const stateRef = useRef<ReturnType<typeof container.getRootState>>(undefined);
	useEffect(
		() => subscribeToLocking(() => (stateRef.current = container.getRootState())),
		[container],
	);
	useEffect(() => {
		if (isLocked && stateRef.current) container.resetRoot(stateRef.current);
	}, [container, isLocked]);
}

/** Unmounts `children` while the journal is locked. An editor saves its draft as it unmounts. */
export function LockBoundary({ children }: { readonly children: ReactNode }) {
	const isLocked = useLockStore((state) => state.isLocked);
	useNavigationRetention(isLocked);
	useEffect(() => subscribeToLocking(dismissOverlays), []);
	if (isLocked) return <LockPage />;
	return (
		<>
			{children}
			<SwitcherCover />
		</>
	);
}
