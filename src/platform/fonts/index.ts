import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { GoogleSansFlex_400Regular } from '@expo-google-fonts/google-sans-flex/400Regular';
import { GoogleSansFlex_500Medium } from '@expo-google-fonts/google-sans-flex/500Medium';
import { LibreBaskerville_400Regular } from '@expo-google-fonts/libre-baskerville/400Regular';
import { LibreBaskerville_400Regular_Italic } from '@expo-google-fonts/libre-baskerville/400Regular_Italic';
import { LibreBaskerville_700Bold } from '@expo-google-fonts/libre-baskerville/700Bold';
import { LibreBaskerville_700Bold_Italic } from '@expo-google-fonts/libre-baskerville/700Bold_Italic';
import { OpenSans_400Regular } from '@expo-google-fonts/open-sans/400Regular';
import { OpenSans_400Regular_Italic } from '@expo-google-fonts/open-sans/400Regular_Italic';
import { OpenSans_700Bold } from '@expo-google-fonts/open-sans/700Bold';
import { OpenSans_700Bold_Italic } from '@expo-google-fonts/open-sans/700Bold_Italic';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_400Regular_Italic } from '@expo-google-fonts/roboto/400Regular_Italic';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { Roboto_700Bold_Italic } from '@expo-google-fonts/roboto/700Bold_Italic';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';

import type { FontFamily } from '@common/typography';

type FaceName = 'regular' | 'italic' | 'bold' | 'boldItalic';
export type FontFaces = Readonly<Record<FaceName, TextStyle>>;

interface EntryFontDefinition {
	readonly label: string;
	readonly faces: FontFaces;
	/** Asset ids by registered font name. */
	readonly assets: Readonly<Record<string, number>>;
}

/** Without a weight, a browser draws the glyphs that a bold face lacks, such as 東京, as regular. */
const FALLBACK_BOLD: TextStyle = process.env.EXPO_OS === 'web' ? { fontWeight: '700' } : {};

/** Android cannot select a loaded font by weight or style, so each face has its own name. */
function defineBundledFont(
	label: string,
	name: string,
	files: Readonly<Record<FaceName, number>>,
): EntryFontDefinition {
	const toStyle = (faceName: FaceName) => ({ fontFamily: `${name}-${faceName}` });
	return {
		label,
		faces: {
			regular: toStyle('regular'),
			italic: toStyle('italic'),
			bold: { ...toStyle('bold'), ...FALLBACK_BOLD },
			boldItalic: { ...toStyle('boldItalic'), ...FALLBACK_BOLD },
		},
		assets: Object.fromEntries(
			Object.entries(files).map(([faceName, file]) => [`${name}-${faceName}`, file]),
		),
	};
}

export const ENTRY_FONTS: Readonly<Record<FontFamily, EntryFontDefinition>> = {
	system: {
		label: 'System',
		assets: {},
		faces: {
			regular: { fontFamily: 'System' },
			italic: { fontFamily: 'System', fontStyle: 'italic' },
			bold: { fontFamily: 'System', fontWeight: '700' },
			boldItalic: { fontFamily: 'System', fontWeight: '700', fontStyle: 'italic' },
		},
	},
	serif: defineBundledFont('Serif', 'LibreBaskerville', {
		regular: LibreBaskerville_400Regular,
		italic: LibreBaskerville_400Regular_Italic,
		bold: LibreBaskerville_700Bold,
		boldItalic: LibreBaskerville_700Bold_Italic,
	}),
	'open-sans': defineBundledFont('Open Sans', 'OpenSans', {
		regular: OpenSans_400Regular,
		italic: OpenSans_400Regular_Italic,
		bold: OpenSans_700Bold,
		boldItalic: OpenSans_700Bold_Italic,
	}),
	roboto: defineBundledFont('Roboto', 'Roboto', {
		regular: Roboto_400Regular,
		italic: Roboto_400Regular_Italic,
		bold: Roboto_700Bold,
		boldItalic: Roboto_700Bold_Italic,
	}),
};

/** The names are those of the `--font-*` tokens in global.css. */
export const INTERFACE_FONT_ASSETS = {
	'DMSerifDisplay-Regular': DMSerifDisplay_400Regular,
	'GoogleSansFlex-Regular': GoogleSansFlex_400Regular,
	'GoogleSansFlex-Medium': GoogleSansFlex_500Medium,
};

/** A font that fails to load must not keep the journal closed; the platform's font is drawn instead. */
async function loadFonts(assets: Readonly<Record<string, number>>): Promise<void> {
	await Promise.allSettled([loadAsync(assets)]);
}

export function loadInterfaceFonts(): Promise<void> {
	return loadFonts(INTERFACE_FONT_ASSETS);
}

export function loadEntryFont(fontFamily: FontFamily): Promise<void> {
	return loadFonts(ENTRY_FONTS[fontFamily].assets);
}
