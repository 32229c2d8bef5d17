import { create } from 'zustand';

import type * as NativeModule from './use-browser-text-scale';

const DEFAULT_FONT_SIZE = 16;

function readTextScale(): number {
	return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
}

export const useBrowserTextScale: typeof NativeModule.useBrowserTextScale = create<number>(
	(setTextScale) => {
		// No event reports a change of the font size setting, so an element of 1 rem is observed.
		const probe = document.body.appendChild(document.createElement('div'));
		Object.assign(probe.style, { position: 'absolute', width: '1rem' });
		new ResizeObserver(() => setTextScale(readTextScale())).observe(probe);
		return readTextScale();
	},
);
