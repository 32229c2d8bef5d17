import { locale } from '@/platform/locale';

const numberFormat = new Intl.NumberFormat(locale.languageTag);

export function formatNumber(value: number): string {
	return numberFormat.format(value);
}

/** `formatCount(1200, 'entry', 'entries')` gives "1,200 entries". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
	return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
