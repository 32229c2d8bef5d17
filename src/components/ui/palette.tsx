import { createContext, type ReactNode, use, useMemo } from 'react';
import { useCSSVariable } from 'uniwind';

function useColorToken(name: string): string {
	return String(useCSSVariable(`--color-${name}`));
}

function useResolvedPalette() {
	const background = useColorToken('background');
	const foreground = useColorToken('foreground');
	const muted = useColorToken('muted');
	const surface = useColorToken('surface');
	const border = useColorToken('border');
	const inverse = useColorToken('accent-foreground');
	const danger = useColorToken('danger');
	const star = useColorToken('star');
	return useMemo(
		() => ({ background, foreground, muted, surface, border, inverse, danger, star }),
		[background, foreground, muted, surface, border, inverse, danger, star],
	);
}

export type Palette = ReturnType<typeof useResolvedPalette>;

const PaletteContext = createContext<Palette | null>(null);

/** Resolves the colour tokens once; on web each lookup forces a style computation. */
export function PaletteProvider({ children }: { readonly children: ReactNode }) {
	return <PaletteContext value={useResolvedPalette()}>{children}</PaletteContext>;
}

/** The current theme's colours, for props that cannot take a class name. */
export function usePalette(): Palette {
	const palette = use(PaletteContext);
	if (!palette) throw new Error('usePalette was called outside PaletteProvider');
	return palette;
}
