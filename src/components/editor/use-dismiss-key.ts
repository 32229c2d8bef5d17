import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onDismiss` in place of the default action of Android's Back, or on Escape on web. */
export function useDismissKey(onDismiss: () => void): void {
	const handleDismiss = useEffectEvent(onDismiss);
	useEffect(() => {
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
			handleDismiss();
			return true;
		});
		return () => subscription.remove();
	}, []);
}
