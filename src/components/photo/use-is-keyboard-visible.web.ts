/** A browser does not report its on-screen keyboard. */
export function useIsKeyboardVisible(): boolean {
	return false;
}
