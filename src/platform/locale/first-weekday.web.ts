/** expo-localization always reports null on web. Browsers without week data get Monday. */
export function getFirstWeekday(): number {
	const browserLocale: Intl.Locale & { getWeekInfo?: () => { firstDay: number } } =
		new Intl.Locale(navigator.language);
	return (browserLocale.getWeekInfo?.().firstDay ?? 1) % 7;
}
