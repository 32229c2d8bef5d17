import { readFile } from 'node:fs/promises';

import type { DocumentFace } from '@common/document/types';
import type { FontFamily } from '@common/typography';

type FontFiles = Partial<Record<DocumentFace, string>>;

function toFilePath(packageName: string, fontName: string, style: string): string {
	return `${packageName}/${style}/${fontName}_${style}.ttf`;
}

function listTextFiles(packageName: string, fontName: string): FontFiles {
	return {
		regular: toFilePath(packageName, fontName, '400Regular'),
		italic: toFilePath(packageName, fontName, '400Regular_Italic'),
		bold: toFilePath(packageName, fontName, '700Bold'),
		boldItalic: toFilePath(packageName, fontName, '700Bold_Italic'),
	};
}

const INTERFACE_FILES: FontFiles = {
	display: toFilePath('dm-serif-display', 'DMSerifDisplay', '400Regular'),
	label: toFilePath('google-sans-flex', 'GoogleSansFlex', '400Regular'),
};

/** Paths within the `@expo-google-fonts` scope: the files that the app itself bundles. */
const FONT_FILES: Readonly<Record<FontFamily, FontFiles>> = {
	system: INTERFACE_FILES,
	serif: { ...INTERFACE_FILES, ...listTextFiles('libre-baskerville', 'LibreBaskerville') },
	'open-sans': { ...INTERFACE_FILES, ...listTextFiles('open-sans', 'OpenSans') },
	roboto: { ...INTERFACE_FILES, ...listTextFiles('roboto', 'Roboto') },
};

export const FONT_FILE_PATHS = new Set(
	Object.values(FONT_FILES).flatMap((files) => Object.values(files)),
);

export function toFontUrl(filePath: string): string {
	return `/p/fonts/${filePath}`;
}

export function resolveFontUrl(fontFamily: FontFamily, face: DocumentFace): string | undefined {
	const filePath = FONT_FILES[fontFamily][face];
	return filePath && toFontUrl(filePath);
}

export function readFontFile(filePath: string): Promise<Buffer> {
	return readFile(require.resolve(`@expo-google-fonts/${filePath}`));
}
