import type { Lifecycle } from './types';

export const lifecycle: Lifecycle = {
	onForegroundChange(listener) {
		const controller = new AbortController();
		const options = { signal: controller.signal };
		document.addEventListener(
			'visibilitychange',
			() => listener(document.visibilityState === 'visible'),
			options,
		);
		window.addEventListener('pagehide', () => listener(false), options);
		return () => controller.abort();
	},
};
