import type { DocumentFace, FontResolver } from '@common/document/types';
import type { FontFamily } from '@common/typography';

import { ENTRY_FONTS, INTERFACE_FONT_ASSETS } from '../fonts';
import { readAssetAsBase64 } from './read-asset';

const TEXT_FACES = ['regular', 'italic', 'bold', 'boldItalic'] as const;

/** Resolves the app's fonts to data URLs. An installed font replaces one that cannot be read offline. */
export async function loadDocumentFonts(fontFamily: FontFamily): Promise<FontResolver> {
	const { faces, assets } = ENTRY_FONTS[fontFamily];
	const urls = new Map<DocumentFace, string>();
	const loadFace = async (face: DocumentFace, assetId: number | undefined) => {
		if (assetId !== undefined)
			urls.set(face, `data:font/ttf;base64,${await readAssetAsBase64(assetId)}`);
	};
	await Promise.allSettled([
		loadFace('display', INTERFACE_FONT_ASSETS['DMSerifDisplay-Regular']),
		loadFace('label', INTERFACE_FONT_ASSETS['GoogleSansFlex-Regular']),
		...TEXT_FACES.map((face) => loadFace(face, assets[faces[face].fontFamily ?? ''])),
	]);
	return (face) => urls.get(face);
}
