import { getParser, parseMarkdown } from './parser';
import { PHOTO_PATTERN } from './rules/photos';

const PHOTO_WITH_LINE_ENDS = new RegExp(String.raw`${PHOTO_PATTERN.source}(\n{0,2})`, 'gi');

/** Formats the Markdown that shows a photo. `caption` is shown exactly as given, on one line. */
export function formatPhotoReference(photoId: string, caption = ''): string {
	const escapedCaption = caption.replace(/\s+/g, ' ').replace(/[[\]\\`&|]/g, '\\$&');
	return `![${escapedCaption}](photo:${photoId})`;
}

/** Lists the photos that `text` shows, in order and without repeats. Code does not count. */
export function listReferencedPhotoIds(text: string): string[] {
	const photoIds = parseMarkdown(text)
		.flatMap((token) => token.children ?? token)
		.filter((token) => token.type === 'photo')
		.map((token) => token.info);
	return [...new Set(photoIds)];
}

/** Removes every reference to `photoId`, with the blank line that followed one on its own line. */
export function removePhotoReferences(text: string, photoId: string): string {
	return text.replace(
		PHOTO_WITH_LINE_ENDS,
		(source, _caption, matchedId: string, lineEnds: string, offset: number) => {
			if (matchedId.toLowerCase() !== photoId.toLowerCase()) return source;
			return offset === 0 || text[offset - 1] === '\n' ? '' : lineEnds;
		},
	);
}

/** For text that leaves the app, where a photo id means nothing. */
export function replacePhotosWithCaptions(text: string): string {
	return text
		.replace(
			PHOTO_WITH_LINE_ENDS,
			(_source, caption: string, _photoId, lineEnds: string, offset: number) =>
				caption === '' && (offset === 0 || text[offset - 1] === '\n')
					? ''
					: getParser().utils.unescapeAll(caption) + lineEnds,
		)
		.trimEnd();
}
