import { escapeHtml, renderMarkdownHtml, type ResolvedPhoto } from '../markdown/html';
import { formatEntryTime, listContextItems } from './entry-header';
import type { DocumentEntry, DocumentLocale, EntryHtmlOptions } from './types';

const PAIR_HEIGHT = 450;
/** An entry within both limits is kept on one printed page. */
const SHORT_ENTRY = { textLength: 500, photoCount: 3 };

/** `bdi` keeps a right-to-left item from reordering its neighbours. */
function renderItems(className: string, items: readonly string[], separator = ' · '): string {
	if (items.length === 0) return '';
	const content = items.map((item) => `<bdi>${escapeHtml(item)}</bdi>`).join(separator);
	return `<p class="${className}">${content}</p>`;
}

function renderHeader(entry: DocumentEntry, locale: DocumentLocale): string {
	const { date, weekday, time } = formatEntryTime(entry, locale);
	return [
		'<header>',
		renderItems('label', entry.starred ? [weekday, time, '★'] : [weekday, time]),
		`<h1 class="date">${escapeHtml(date)}</h1>`,
		renderItems('context', listContextItems(entry, locale)),
		'</header>',
	].join('');
}

function renderImage({ src, width, height }: ResolvedPhoto): string {
	return `<img src="${escapeHtml(src)}" width="${width}" height="${height}" alt="Photo">`;
}

/** Flex items shrink in proportion to their widths, so a pair keeps one height in any column. */
function scaleToPairHeight({ src, width, height }: ResolvedPhoto): ResolvedPhoto {
	return { src, width: Math.round((PAIR_HEIGHT * width) / height), height: PAIR_HEIGHT };
}

/** Rows of two photos. With an odd count, the first photo has a row to itself. */
function renderGallery(photos: readonly ResolvedPhoto[]): string {
	let html = '';
	for (let endIndex = 2 - (photos.length % 2); endIndex <= photos.length; endIndex += 2) {
		const row = photos.slice(Math.max(0, endIndex - 2), endIndex);
		const images = row.length > 1 ? row.map(scaleToPairHeight) : row;
		html += `<div class="photo-row">${images.map(renderImage).join('')}</div>`;
	}
	return html;
}

/** Renders one entry as an `<article>`. Its only requests are the URLs that `resolvePhoto` returns. */
export function renderEntryHtml(entry: DocumentEntry, options: EntryHtmlOptions): string {
	const { text, otherTexts = [], tags = [], photoIds = [] } = entry;
	const unreferencedIds = new Set(photoIds);
	const resolvePhoto = (photoId: string) => {
		unreferencedIds.delete(photoId);
		return options.resolvePhoto?.(photoId) ?? null;
	};
	const versions = [text, ...otherTexts].map((version, index) => {
		const idPrefix = `${options.idPrefix ?? ''}v${index}`;
		return `<div class="text">${renderMarkdownHtml(version, { resolvePhoto, idPrefix })}</div>`;
	});
	const isShort =
		text.length <= SHORT_ENTRY.textLength && photoIds.length <= SHORT_ENTRY.photoCount;
	return [
		isShort ? '<article class="short">' : '<article>',
		renderHeader(entry, options.locale),
		versions.join('<p class="label version">Another version</p>'),
		renderGallery([...unreferencedIds].flatMap((photoId) => resolvePhoto(photoId) ?? [])),
		renderItems(
			'tags',
			tags.map((tag) => `#${tag}`),
			' ',
		),
		'</article>\n',
	].join('');
}
