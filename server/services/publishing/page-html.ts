import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import type { Snapshot } from '@common/api/publishing';
import { formatEntryTime } from '@common/document/entry-header';
import { renderEntryHtml } from '@common/document/entry-html';
import { renderHtmlDocument } from '@common/document/html-document';
import type { HtmlDocument } from '@common/document/html-document';
import { renderStylesheet } from '@common/document/stylesheet';
import { cutExcerpt } from '@common/excerpt';
import { escapeHtml } from '@common/markdown/html';
import { summarizeMarkdown } from '@common/markdown/summary';

import { resolveFontUrl } from './page-fonts';

const DESCRIPTION_LENGTH = 200;
const HEAD_HTML = `<meta name="robots" content="noindex, nofollow, noarchive">
<meta name="color-scheme" content="light dark">
`;
const FOOTER_HTML = '<footer class="label">Yestern</footer>';
const PAGE_RULES = `
footer.label { padding: 16px; text-align: center; }
.missing { margin-top: 18vh; text-align: center; }
`;

export interface RenderedPage {
	readonly html: Buffer;
	readonly gzippedHtml: Buffer;
	readonly contentSecurityPolicy: string;
}

function renderPage(
	{ fontFamily, fontSize }: Pick<Snapshot, 'fontFamily' | 'fontSize'>,
	{ headHtml = '', bodyHtml, ...document }: Omit<HtmlDocument, 'stylesheet'>,
): RenderedPage {
	const stylesheet =
		renderStylesheet({
			fontFamily,
			fontSize,
			resolveFont: (face) => resolveFontUrl(fontFamily, face),
		}) + PAGE_RULES;
	const html = Buffer.from(
		renderHtmlDocument({
			...document,
			stylesheet,
			headHtml: HEAD_HTML + headHtml,
			bodyHtml: bodyHtml + FOOTER_HTML,
		}),
	);
	const contentSecurityPolicy = [
		`default-src 'none'`,
		`style-src 'sha256-${hash('sha256', stylesheet, 'base64')}'`,
		`img-src 'self'`,
		`font-src 'self'`,
		`base-uri 'none'`,
		`form-action 'none'`,
		`frame-ancestors 'none'`,
	].join('; ');
	return { html, gzippedHtml: gzipSync(html), contentSecurityPolicy };
}

function renderOpenGraphTags(
	{ text, photos: [coverPhoto] }: Snapshot,
	title: string,
	pageUrl: string,
): string {
	const properties = {
		type: 'article',
		site_name: 'Yestern',
		title,
		url: pageUrl,
		description: cutExcerpt(summarizeMarkdown(text).plainText, 0, DESCRIPTION_LENGTH),
		image: coverPhoto && `${pageUrl}/photos/1`,
		'image:width': coverPhoto?.width,
		'image:height': coverPhoto?.height,
	};
	return Object.entries(properties)
		.filter(([, value]) => value)
		.map(
			([name, value]) =>
				`<meta property="og:${name}" content="${escapeHtml(String(value))}">\n`,
		)
		.join('');
}

export function renderPublicPage(snapshot: Snapshot, pageUrl: string): RenderedPage {
	const { text, createdAt, timeZone, placeName, weather, photos, locale } = snapshot;
	const { pathname } = new URL(pageUrl);
	const photosById = new Map(
		photos.map(({ id, ...size }, index) => [
			id,
			{ ...size, src: `${pathname}/photos/${index + 1}` },
		]),
	);
	const entry = {
		text,
		createdAt,
		timeZone,
		context: { ...weather, placeName },
		photoIds: [...photosById.keys()],
	};
	const title = formatEntryTime(entry, locale).date;
	return renderPage(snapshot, {
		title,
		languageTag: locale.languageTag,
		headHtml: renderOpenGraphTags(snapshot, title, pageUrl),
		bodyHtml: renderEntryHtml(entry, {
			locale,
			resolvePhoto: (photoId) => photosById.get(photoId) ?? null,
		}),
	});
}

export function renderMissingPage(): RenderedPage {
	return renderPage(
		{ fontFamily: 'serif', fontSize: 16 },
		{
			title: 'Page not found',
			languageTag: 'en',
			bodyHtml: `<article class="missing"><header><h1 class="date">Page not found</h1></header>
<div class="text"><p>Its writer may have taken it down, or the link may be incomplete.</p></div></article>`,
		},
	);
}
