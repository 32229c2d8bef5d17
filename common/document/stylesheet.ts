import type { FontFamily } from '../typography';
import type { DocumentFace, FontResolver } from './types';

/** In points. The side margins leave room for a binding on either edge. */
export const PAGE_MARGINS = { top: 64, right: 72, bottom: 72, left: 72 };

/** The default size, 16 px, prints at 10.4 pt. */
const POINTS_PER_PIXEL = 0.65;

const SYSTEM_FONTS = `system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif`;
const DISPLAY_FONTS = `'Yestern Display', Georgia, serif`;
const LABEL_FONTS = `'Yestern Label', ${SYSTEM_FONTS}`;

/** A glyph that these lack, such as CJK, Arabic or an emoji, comes from the system's fonts. */
const TEXT_FONTS: Readonly<Record<FontFamily, string>> = {
	system: SYSTEM_FONTS,
	serif: `'Yestern Text', 'Libre Baskerville', Georgia, serif`,
	'open-sans': `'Yestern Text', 'Open Sans', ${SYSTEM_FONTS}`,
	roboto: `'Yestern Text', Roboto, ${SYSTEM_FONTS}`,
};

const FACE_DESCRIPTORS: readonly (readonly [DocumentFace, string])[] = [
	['display', `font-family: 'Yestern Display'`],
	['label', `font-family: 'Yestern Label'`],
	['regular', `font-family: 'Yestern Text'`],
	['italic', `font-family: 'Yestern Text'; font-style: italic`],
	['bold', `font-family: 'Yestern Text'; font-weight: 700`],
	['boldItalic', `font-family: 'Yestern Text'; font-weight: 700; font-style: italic`],
];

const LIGHT_COLORS = {
	page: '#f5f5f5',
	card: '#fff',
	text: '#18181b',
	muted: '#66666e',
	rule: '#dcdce0',
	fill: '#f0f0f2',
};
const DARK_COLORS = {
	page: '#09090b',
	card: '#1a1a1d',
	text: '#fafafa',
	muted: '#a1a1aa',
	rule: '#3a3a40',
	fill: '#28282c',
};

const BASE_RULES = `
body { margin: 0; line-height: 1.75; overflow-wrap: break-word; -webkit-text-size-adjust: 100%; }
header { margin-bottom: 1.1em; }
.date, .title-page h1 { font: 400 2.2em/1.2 ${DISPLAY_FONTS}; margin: .08em 0 .12em; }
.label, .context, .tags, figcaption, caption { font: 400 .82em/1.5 ${LABEL_FONTS}; margin: 0; }
.label { font-size: .7em; letter-spacing: .14em; text-transform: uppercase; }
.version { margin: 2em 0 1em; }
.tags { margin-top: 1.2em; word-spacing: .5em; }
p, ul, ol, dl, pre, table, blockquote { margin: 0 0 .85em; }
li > ul, li > ol { margin-bottom: 0; }
ul, ol { padding-inline-start: 1.7em; }
.text h1, h2, h3, h4, h5, h6 { font-size: 1em; line-height: 1.4; margin: 1.2em 0 .5em; }
.text h1 { font-size: 1.35em; }
h2 { font-size: 1.18em; }
.text > :first-child { margin-top: 0; }
.text > :last-child { margin-bottom: 0; }
a, mark { color: inherit; }
.task { list-style: none; margin-inline-start: -1.2em; }
.footnote-reference { text-decoration: none; }
.footnotes { font-size: .85em; margin-top: 1.4em; }
sub, sup { line-height: 0; }
dt { font-weight: 700; }
blockquote { border-inline-start: 2px solid; padding-inline-start: 1em; }
code { font: .88em/1.5 ui-monospace, Menlo, Consolas, monospace; border-radius: .3em; padding: .1em .3em; }
pre { border-radius: .6em; padding: .7em 1em; line-height: 1.4; white-space: pre-wrap; font-family: inherit; }
pre code { padding: 0; }
hr { border: 0; border-top: 1px solid; margin: 1.6em auto; width: 20%; }
table { border-collapse: collapse; font-size: .92em; max-width: 100%; }
th, td { border-bottom: 1px solid; padding: .3em .7em; overflow-wrap: anywhere; }
th:not([align]) { text-align: start; }
caption { caption-side: bottom; }
figcaption, caption { padding-top: .6em; }
img { max-width: 100%; height: auto; object-fit: contain; border-radius: .6em; vertical-align: top; }
figure, .photo-row { margin: 1.2em 0; text-align: center; }
.photo-row { display: flex; align-items: flex-start; justify-content: center; gap: 2%; margin-bottom: 0; }
.photo-row + .photo-row { margin-top: 2%; }
.photo-row img { min-width: 0; }
`;

// WebKit ignores `break-after: avoid`, so the header also reserves room for the first lines of text.
const PRINT_RULES = `
body { -webkit-print-color-adjust: exact; print-color-adjust: exact; orphans: 2; widows: 2; }
article + article { margin-top: 3.6em; }
header, figure, .photo-row, tr, article.short { break-inside: avoid; }
header, h1, h2, h3, h4, h5, h6, dt, .version { break-after: avoid; }
header::after { content: ''; display: block; height: 4.6em; }
header { margin-bottom: -3.5em; }
header + .text:empty + .photo-row { margin-top: 0; }
.tags { break-before: avoid; }
img { max-height: 340pt; }
.text img, img:only-child { width: auto; }
.title-page { break-after: page; padding-top: 200pt; text-align: center; font-size: 11pt; }
.title-page h1 { font-size: 60pt; }
.title-page .label { margin-top: .7em; }
.period::after { content: ''; display: block; width: 36pt; margin: 26pt auto; border-top: 1px solid; }
`;

const PAGE_NUMBER_RULES = `
@page { @bottom-center { content: counter(page); font: 8pt ${LABEL_FONTS}; color: ${LIGHT_COLORS.muted}; } }
@page title { @bottom-center { content: ''; } }
.title-page { page: title; }
`;

// Declaring a margin box on an edge removes the browser's own header or footer from that edge.
const EMPTY_PAGE_HEADER_RULE = `@page { @top-center { content: ''; } }`;

const SCREEN_RULES = `
main { box-sizing: border-box; max-width: 792px; margin: 0 auto; padding: clamp(16px, 5vw, 56px) 16px; }
article { border-radius: 24px; margin-bottom: 16px; padding: clamp(20px, 5vw, 40px); }
`;

export interface StylesheetOptions {
	readonly fontFamily: FontFamily;
	/** CSS pixels on screen. */
	readonly fontSize: number;
	readonly resolveFont?: FontResolver;
	/** False where the numbers are added to the finished PDF. */
	readonly hasPageNumbers?: boolean;
	/** False where the print engine is given `PAGE_MARGINS` directly. */
	readonly hasPageMargins?: boolean;
}

// Colours are literal because mail clients drop custom properties.
function renderColorRules({ text, muted, rule, fill }: typeof LIGHT_COLORS): string {
	return `
body { color: ${text}; }
.label, .context, .tags, .hashtag, .footnotes, figcaption, caption, blockquote { color: ${muted}; }
blockquote, hr, th, td { border-color: ${rule}; }
code, pre { background: ${fill}; }
mark { background: ${rule}; }
`;
}

function renderSurfaceRules({ page, card }: typeof LIGHT_COLORS): string {
	return `body { background: ${page}; } article { background: ${card}; }`;
}

/** Sizes are relative to this default, so that a reader's own font size setting applies. */
const BROWSER_FONT_SIZE = 16;

/** The stylesheet for `renderEntryHtml`: light and dark cards on screen, book pages in print. */
export function renderStylesheet({
	fontFamily,
	fontSize,
	resolveFont,
	hasPageNumbers = true,
	hasPageMargins = true,
}: StylesheetOptions): string {
	const { top, right, bottom, left } = PAGE_MARGINS;
	const printSize = (fontSize * POINTS_PER_PIXEL).toFixed(1);
	return [
		...FACE_DESCRIPTORS.flatMap(([face, descriptors]) => {
			const url = resolveFont?.(face);
			return url ? `@font-face { ${descriptors}; src: url("${url}"); }` : [];
		}),
		`body { font-family: ${TEXT_FONTS[fontFamily]}; font-size: ${fontSize / BROWSER_FONT_SIZE}em; }`,
		BASE_RULES,
		renderColorRules(LIGHT_COLORS),
		`@media screen {${SCREEN_RULES}${renderSurfaceRules(LIGHT_COLORS)}}`,
		`@media screen and (prefers-color-scheme: dark) {${renderColorRules(DARK_COLORS)}${renderSurfaceRules(DARK_COLORS)}}`,
		`@media print { body { font-size: ${printSize}pt; }${PRINT_RULES}}`,
		hasPageMargins ? `@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }` : '',
		hasPageNumbers ? PAGE_NUMBER_RULES + EMPTY_PAGE_HEADER_RULE : '',
	].join('\n');
}
