import { AppState } from 'react-native';

import type { Lifecycle } from './types';

export const lifecycle: Lifecycle = {
	onForegroundChange(listener) {
		const subscription = AppState.addEventListener('change', (state) =>
			listener(state === 'active'),
		);
		return () => subscription.remove();
	},
};
