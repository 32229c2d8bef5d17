import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { describeError } from '@/errors/user-error';

import { Button } from '../ui/button';
import { TextField } from '../ui/text-field';

interface RecoveryCodeFormProps {
	readonly isBusy: boolean;
	readonly error: unknown;
	readonly onSubmit: (typedCode: string) => void;
	/** The secondary button. */
	readonly children: ReactNode;
}

export function RecoveryCodeForm({ isBusy, error, onSubmit, children }: RecoveryCodeFormProps) {
	const [typedCode, setTypedCode] = useState('');
	const submitCode = () => isBusy || onSubmit(typedCode);
	return (
		<>
			<TextField
				label="Recovery code"
				placeholder="32 letters and digits"
				description="Capitals and spaces don’t matter."
				errorMessage={error ? describeError(error) : undefined}
				autoFocus
				autoCapitalize="characters"
				autoComplete="off"
				autoCorrect={false}
				spellCheck={false}
				value={typedCode}
				onChangeText={setTypedCode}
				onSubmitEditing={submitCode}
			/>
			<View className="gap-2">
				<Button label="Continue" isBusy={isBusy} onPress={submitCode} />
				{children}
			</View>
		</>
	);
}
