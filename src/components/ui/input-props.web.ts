import type { KeyboardEvent, MouseEvent } from 'react';

import type * as NativeModule from './input-props';

export const getInputProps: typeof NativeModule.getInputProps = (role, onPress, onLongPress) => ({
	// react-native-web activates only buttons with Space, and no link without an `href`.
	onKeyDown(event: KeyboardEvent) {
		const activationKey = role === 'link' ? 'Enter' : ' ';
		if (
			event.key !== activationKey ||
			role === 'button' ||
			event.target !== event.currentTarget
		)
			return;
		event.preventDefault();
		onPress?.();
	},
	onContextMenu(event: MouseEvent) {
		if (!onLongPress) return;
		event.preventDefault();
		onLongPress();
	},
});
