import { createContext, type ReactNode, use } from 'react';

import type { EntryFont } from '@/hooks/use-entry-font';

import type { Palette } from '../ui/palette';

export interface MarkdownTheme {
	readonly font: EntryFont;
	readonly palette: Palette;
}

export type PhotoRenderer = (photoId: string, caption: string) => ReactNode;

// Three contexts, so that a new callback renders only the photos or hashtags again.
export const MarkdownThemeContext = createContext<MarkdownTheme | null>(null);
export const PhotoRendererContext = createContext<PhotoRenderer | undefined>(undefined);
export const HashtagPressContext = createContext<((tag: string) => void) | undefined>(undefined);

export function useMarkdownTheme(): MarkdownTheme {
	const theme = use(MarkdownThemeContext);
	if (!theme) throw new Error('useMarkdownTheme was called outside MarkdownView');
	return theme;
}

/** Returns `theme` with its font size and line height multiplied by `scale`. */
export function scaleTheme({ font, palette }: MarkdownTheme, scale: number): MarkdownTheme {
	const fontSize = Math.round(font.fontSize * scale);
	const lineHeight = Math.round((font.bodyStyle.lineHeight ?? font.fontSize) * scale);
	return {
		palette,
		font: { ...font, fontSize, bodyStyle: { ...font.bodyStyle, fontSize, lineHeight } },
	};
}
