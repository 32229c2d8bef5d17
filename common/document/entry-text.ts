import { replacePhotosWithCaptions } from '../markdown/photo-references';
import { formatEntryTime, listContextItems } from './entry-header';
import type { DocumentEntry, DocumentLocale } from './types';

/** Renders the date, the context and the text as typed, which keeps list markers and link addresses. */
export function renderEntryText(entry: DocumentEntry, locale: DocumentLocale): string {
	const { date, weekday, time } = formatEntryTime(entry, locale);
	const header = [`${weekday}, ${date} · ${time}`, listContextItems(entry, locale).join(' · ')];
	return [header.filter(Boolean).join('\n'), replacePhotosWithCaptions(entry.text)]
		.filter(Boolean)
		.join('\n\n');
}
