import type { ContextLocale, formatContext } from '../context-format';
import type { HtmlOptions } from '../markdown/html';
import type { ClockLocale } from '../wall-time-format';

export type DocumentLocale = ContextLocale & ClockLocale;

/** An entry as plain data. Whatever is omitted is not rendered. */
export interface DocumentEntry {
	readonly text: string;
	/** The other versions of an entry in conflict. */
	readonly otherTexts?: readonly string[];
	/** Unix milliseconds, shown as the wall-clock time in `timeZone`. */
	readonly createdAt: number;
	readonly timeZone: string;
	readonly context?: Partial<Parameters<typeof formatContext>[0]>;
	readonly starred?: boolean;
	readonly tags?: readonly string[];
	/** Those that the text does not reference follow it, in this order. */
	readonly photoIds?: readonly string[];
}

export interface EntryHtmlOptions extends HtmlOptions {
	readonly locale: DocumentLocale;
}

/** `display` is DM Serif Display, `label` is Google Sans Flex, and the rest are the writer's font. */
export type DocumentFace = 'display' | 'label' | 'regular' | 'italic' | 'bold' | 'boldItalic';

/** Returns the URL of a font file. With none, the reader's closest installed font is used. */
export type FontResolver = (face: DocumentFace) => string | null | undefined;
