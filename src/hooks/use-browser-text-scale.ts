/** The factor for font sizes given in pixels. Phones apply the system's text size themselves. */
export function useBrowserTextScale(): number {
	return 1;
}
