import { UserError } from '@/errors/user-error';
import type { Entry } from '@/types/entry';
import { formatEntryPeriod } from '@common/document/entry-header';
import { renderEntryHtml } from '@common/document/entry-html';
import { renderEntryText } from '@common/document/entry-text';
import { renderHtmlDocument } from '@common/document/html-document';
import { renderStylesheet } from '@common/document/stylesheet';
import type { HtmlOptions } from '@common/markdown/html';

import { renderEntryPhotos } from './entry-photos';
import {
	type ExportSource,
	formatBaseName,
	iterateEntries,
	type OutgoingPhoto,
	toDocumentEntry,
} from './export-source';
import { MAX_MESSAGE_BYTES, MESSAGE_TOO_LARGE } from './limits';

/** Entries as they go to someone else, by mail or through the share sheet. */
export interface MessageContent {
	readonly subject: string;
	readonly baseName: string;
	readonly text: string;
	readonly photos: ReadonlyMap<string, OutgoingPhoto>;
	/** The entry's local day for each photo that was unavailable. */
	readonly missingPhotoDays: readonly string[];
	renderHtml(resolvePhoto: HtmlOptions['resolvePhoto']): string;
}

export function formatSubject(period: string): string {
	return `Journal, ${period}`;
}

/** Rejects as soon as the text and photos exceed `MAX_MESSAGE_BYTES`. */
export async function loadMessageContent(
	source: ExportSource,
	{ hasPhotos }: { readonly hasPhotos: boolean },
): Promise<MessageContent> {
	const { locale, style } = source;
	const entries: Entry[] = [];
	const photos = new Map<string, OutgoingPhoto>();
	const missingPhotoDays: string[] = [];
	let byteCount = 0;
	for await (const entry of iterateEntries(source)) {
		entries.push(entry);
		byteCount += new TextEncoder().encode(entry.text).length;
		if (hasPhotos) {
			for (const [photoId, photo] of await renderEntryPhotos(
				source,
				entry,
				MAX_MESSAGE_BYTES / 2,
			)) {
				photos.set(photoId, photo);
				byteCount += photo.bytes.length;
			}
			missingPhotoDays.push(
				...entry.photos.filter(({ id }) => !photos.has(id)).map(() => entry.localDay),
			);
		}
		if (byteCount > MAX_MESSAGE_BYTES) throw new UserError(MESSAGE_TOO_LARGE);
	}

	const documentEntries = entries.map((entry) => toDocumentEntry(entry, 'recipient'));
	const subject = formatSubject(formatEntryPeriod(entries, locale));
	return {
		subject,
		photos,
		missingPhotoDays,
		baseName: formatBaseName(entries),
		text: documentEntries.map((entry) => renderEntryText(entry, locale)).join('\n\n* * *\n\n'),
		renderHtml: (resolvePhoto) =>
			renderHtmlDocument({
				title: subject,
				languageTag: locale.languageTag,
				stylesheet: renderStylesheet(style),
				bodyHtml: documentEntries
					.map((entry, index) =>
						renderEntryHtml(entry, { locale, resolvePhoto, idPrefix: String(index) }),
					)
					.join(''),
			}),
	};
}
