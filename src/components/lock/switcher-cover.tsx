import { View } from 'react-native';

import { useLockStore } from '@/stores/lock-store';

import { AppMark } from '../ui/app-mark';
import { WindowOverlay } from '../ui/window-overlay';

/** Hides the journal while the app is away, so that it is not seen on return before the lock. */
export function SwitcherCover() {
	const isCovered = useLockStore(({ isAppHidden, settings }) => isAppHidden && settings !== null);
	if (!isCovered) return null;
	return (
		<WindowOverlay>
			<View
				testID="switcher-cover"
				className="absolute inset-0 items-center justify-center bg-background"
			>
				<AppMark size={200} />
			</View>
		</WindowOverlay>
	);
}
