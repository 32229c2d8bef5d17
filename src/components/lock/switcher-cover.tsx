import { Fragment } from 'react';
import { Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useLockStore } from '@/stores/lock-store';

import { AppMark } from '../ui/app-mark';

/** iOS presents sheets above the root view. */
const Overlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** Hides the journal while the app is away, so that it is not seen on return before the lock. */
export function SwitcherCover() {
	const isCovered = useLockStore(({ isAppHidden, settings }) => isAppHidden && settings !== null);
	if (!isCovered) return null;
	return (
		<Overlay>
			<View
				testID="switcher-cover"
				className="absolute inset-0 items-center justify-center bg-background"
			>
				<AppMark size={200} />
			</View>
		</Overlay>
	);
}
