import { useMemo } from 'react';
import type { TextStyle } from 'react-native';

import { ENTRY_FONTS, type FontFaces } from '@/platform/fonts';
import { usePreferenceStore } from '@/stores/preference-store';

import { useBrowserTextScale } from './use-browser-text-scale';

const LINE_HEIGHT_RATIO = 1.75;

export interface EntryFont {
	readonly faces: FontFaces;
	readonly fontSize: number;
	/** The style of running entry text. */
	readonly bodyStyle: TextStyle;
}

/** The writer's chosen font, which is already loaded. */
export function useEntryFont(): EntryFont {
	const { fontFamily, fontSize: chosenSize } = usePreferenceStore();
	const fontSize = chosenSize * useBrowserTextScale();
	return useMemo(() => {
		const { faces } = ENTRY_FONTS[fontFamily];
		const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
		return { faces, fontSize, bodyStyle: { ...faces.regular, fontSize, lineHeight } };
	}, [fontFamily, fontSize]);
}
