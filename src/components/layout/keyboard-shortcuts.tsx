/** React Native reports no hardware key events outside a text field. */
export function KeyboardShortcuts() {
	return null;
}
