import type { KeyboardEvent, MouseEvent } from 'react';

import type * as NativeModule from './input-props';

export const getInputProps: typeof NativeModule.getInputProps = (role, onPress, onLongPress) => ({
	// react-native-web activates only buttons with Space.
	onKeyDown(event: KeyboardEvent) {
		if (event.key !== ' ' || role === 'button' || event.target !== event.currentTarget) return;
		event.preventDefault();
		onPress?.();
	},
	onContextMenu(event: MouseEvent) {
		if (!onLongPress) return;
		event.preventDefault();
		onLongPress();
	},
});
