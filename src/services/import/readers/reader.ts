import type { FileIndex } from '../file-index';
import type { ImportWarning, InlinePhoto, SourceEntry, SourceFile, SourceKind } from '../types';

export interface ReaderContext {
	readonly file: SourceFile;
	/** The files that are not text. */
	readonly attachments: FileIndex;
	readonly deviceZone: string;
}

export interface FileContent {
	readonly kind: SourceKind;
	/** One function for each entry, so that one that throws stops no other. */
	readonly entryReaders: readonly (() => SourceEntry)[];
}

export const MISSING_PHOTO_REASON = 'The photo’s file is not in the export.';

export const ATTACHMENT_REASONS = {
	video: 'Yestern does not keep videos.',
	audio: 'Yestern does not keep audio recordings.',
	pdf: 'Yestern does not keep PDF attachments.',
};

/** Why the file at `path` cannot be carried over; undefined if it may be a photo. */
export function getUnsupportedReason(path: string): string | undefined {
	if (/\.(mp4|mov|m4v|3gp|webm|avi|mkv)$/i.test(path)) return ATTACHMENT_REASONS.video;
	if (/\.(mp3|m4a|aac|wav|ogg|amr|flac)$/i.test(path)) return ATTACHMENT_REASONS.audio;
	return /\.pdf$/i.test(path) ? ATTACHMENT_REASONS.pdf : undefined;
}

/** Finds the photo that `reference` names, or adds to `warnings` why there is none. */
export function findPhoto(
	{ file, attachments }: ReaderContext,
	reference: string,
	warnings: ImportWarning[],
): SourceFile | undefined {
	const photo = attachments.findFile(file, reference);
	const reason = getUnsupportedReason(photo?.path ?? reference);
	if (photo && !reason) return photo;
	warnings.push({ item: reference, reason: reason ?? MISSING_PHOTO_REASON });
	return undefined;
}

/** Splits `text` at each match of the global `pattern`, which `convertMatch` replaces. */
export function splitBody(
	text: string,
	pattern: RegExp,
	convertMatch: (match: RegExpExecArray) => string | InlinePhoto,
): SourceEntry['body'] {
	const body = [];
	let position = 0;
	for (const match of text.matchAll(pattern)) {
		const replacement = convertMatch(match);
		body.push(text.slice(position, match.index), replacement);
		position = match.index + match[0].length;
		const isLineRemoved = replacement === '' && (text[match.index - 1] ?? '\n') === '\n';
		while (isLineRemoved && text[position] === '\n') position++;
	}
	return [...body, text.slice(position)];
}
