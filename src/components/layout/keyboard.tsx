import type { ReactNode } from 'react';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Scrolls the focused field above the keyboard. */
export function FormScrollView({ children }: { readonly children: ReactNode }) {
	return (
		<KeyboardAwareScrollView
			bottomOffset={72}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={{ flexGrow: 1 }}
		>
			{children}
		</KeyboardAwareScrollView>
	);
}

/** Fills its parent down to the top of the keyboard. */
export function AboveKeyboardView({ children }: { readonly children: ReactNode }) {
	return (
		<KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
			{children}
		</KeyboardAvoidingView>
	);
}
