import { escapeHtml } from '../markdown/html';

export interface HtmlDocument {
	readonly title: string;
	readonly languageTag: string;
	/** From `renderStylesheet`. It is the exact content of the only `<style>`, so it can be hashed. */
	readonly stylesheet: string;
	/** Escaped markup that follows the title, such as meta tags. */
	readonly headHtml?: string;
	/** Escaped markup, from `renderTitlePage` and `renderEntryHtml`. */
	readonly bodyHtml: string;
}

export interface TitlePage {
	readonly title: string;
	readonly period: string;
	readonly details: readonly string[];
}

export function renderTitlePage({ title, period, details }: TitlePage): string {
	return [
		`<section class="title-page"><h1>${escapeHtml(title)}</h1>`,
		`<p class="period" dir="auto">${escapeHtml(period)}</p>`,
		...details.map((detail) => `<p class="label" dir="auto">${escapeHtml(detail)}</p>`),
		'</section>\n',
	].join('');
}

export function renderHtmlDocument({
	title,
	languageTag,
	stylesheet,
	headHtml = '',
	bodyHtml,
}: HtmlDocument): string {
	return `<!doctype html>
<html lang="${escapeHtml(languageTag)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
${headHtml}<style>${stylesheet}</style>
</head>
<body><main>
${bodyHtml}</main></body>
</html>
`;
}
