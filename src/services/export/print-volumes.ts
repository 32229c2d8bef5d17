import { formatEntryPeriod } from '@common/document/entry-header';
import { renderEntryHtml } from '@common/document/entry-html';
import { renderHtmlDocument, renderTitlePage } from '@common/document/html-document';
import { renderStylesheet } from '@common/document/stylesheet';

import { embedPhoto, iterateEntriesWithPhotos } from './entry-photos';
import { type EntryDay, type ExportSource, formatBaseName, toDocumentEntry } from './export-source';
import { MAX_ENTRIES_PER_VOLUME } from './limits';

/** Reserved for the document's head and title page. */
const FRAME_BYTES = 16_384;
/** Base64 adds a third, and the rest is left for the entry's text. */
const PHOTO_BYTES_RATIO = 0.6;

export interface VolumeOptions {
	readonly audience: 'writer' | 'recipient';
	readonly maxHtmlBytes: number;
	readonly hasTitlePage: boolean;
	/** The filter's tags, for the title page. */
	readonly tags?: readonly string[];
}

/** The HTML of one PDF file or print job. */
export interface PrintVolume {
	readonly html: string;
	readonly baseName: string;
	readonly period: string;
	/** From 1; null if there is only one volume. */
	readonly partNumber: number | null;
	/** The entry's local day for each photo that was unavailable. */
	readonly missingPhotoDays: readonly string[];
}

interface Article extends EntryDay {
	readonly html: string;
	readonly missingPhotoCount: number;
}

/** An upper bound that is exact for ASCII, and avoids encoding megabytes of base64. */
function estimateUtf8Length(text: string): number {
	return text.length + 2 * (text.match(/[\u0080-\uffff]/g)?.length ?? 0);
}

/** Renders the entries as documents of bounded size, one in memory at a time. Several are numbered. */
export async function* renderPrintVolumes(
	source: ExportSource,
	{ audience, maxHtmlBytes, hasTitlePage, tags = [] }: VolumeOptions,
): AsyncGenerator<PrintVolume> {
	const { locale } = source;
	const stylesheet = renderStylesheet(source.style);
	const capacity = maxHtmlBytes - stylesheet.length - FRAME_BYTES;

	function assembleVolume(articles: readonly Article[], partNumber: number | null): PrintVolume {
		const period = formatEntryPeriod(articles, locale);
		const details = [
			partNumber ? `Part ${partNumber}` : '',
			`${articles.length} ${articles.length === 1 ? 'entry' : 'entries'}`,
			tags.map((tag) => `#${tag}`).join(' · '),
		].filter(Boolean);
		const titlePage = hasTitlePage
			? renderTitlePage({ title: 'Journal', period, details })
			: '';
		return {
			period,
			partNumber,
			baseName: formatBaseName(articles) + (partNumber ? `-part-${partNumber}` : ''),
			missingPhotoDays: articles.flatMap(({ localDay, missingPhotoCount }) =>
				Array<string>(missingPhotoCount).fill(localDay),
			),
			html: renderHtmlDocument({
				title: `Journal, ${period}`,
				languageTag: locale.languageTag,
				stylesheet,
				bodyHtml: titlePage + articles.map(({ html }) => html).join(''),
			}),
		};
	}

	const articles: Article[] = [];
	let byteCount = 0;
	let volumeCount = 0;
	for await (const { entry, photos } of iterateEntriesWithPhotos(
		source,
		capacity * PHOTO_BYTES_RATIO,
	)) {
		const html = renderEntryHtml(toDocumentEntry(entry, audience), {
			locale,
			idPrefix: `${volumeCount}-${articles.length}`,
			resolvePhoto: (photoId) => embedPhoto(photos.get(photoId)),
		});
		const articleBytes = estimateUtf8Length(html);
		const isFull =
			articles.length === MAX_ENTRIES_PER_VOLUME || byteCount + articleBytes > capacity;
		if (isFull && articles.length > 0) {
			yield assembleVolume(articles.splice(0), ++volumeCount);
			byteCount = 0;
		}
		const { createdAt, timeZone, localDay } = entry;
		articles.push({
			html,
			createdAt,
			timeZone,
			localDay,
			missingPhotoCount: entry.photos.length - photos.size,
		});
		byteCount += articleBytes;
	}
	yield assembleVolume(articles, volumeCount > 0 ? volumeCount + 1 : null);
}
