import { TextInput } from 'react-native';

export interface HardwareKeysProps {
	/** Receives a character or a key name such as `Backspace`. */
	readonly onKey: (key: string) => void;
}

/** React Native reports a hardware keyboard only to a focused text field. */
export function HardwareKeys({ onKey }: HardwareKeysProps) {
	return (
		<TextInput
			testID="hardware-keys"
			aria-hidden
			autoFocus
			caretHidden
			autoCorrect={false}
			autoComplete="off"
			inputMode="none"
			value=""
			onChangeText={(text) => onKey(text.slice(-1))}
			onKeyPress={({ nativeEvent: { key } }) => key === 'Backspace' && onKey(key)}
			className="absolute size-px opacity-0"
		/>
	);
}
