import { useState } from 'react';

import { Button } from '../ui/button';
import { TextField } from '../ui/text-field';

interface TypedConfirmationProps {
	/** Lowercase. */
	readonly expectedWord: string;
	readonly buttonLabel: string;
	readonly isBusy: boolean;
	readonly onConfirm: () => void;
}

/** A destructive button that works only once `expectedWord` is typed. */
export function TypedConfirmation({
	expectedWord,
	buttonLabel,
	isBusy,
	onConfirm,
}: TypedConfirmationProps) {
	const [text, setText] = useState('');
	return (
		<>
			<TextField
				label={`Type ${expectedWord} to confirm`}
				placeholder={expectedWord}
				autoCapitalize="none"
				autoCorrect={false}
				value={text}
				onChangeText={setText}
			/>
			<Button
				label={buttonLabel}
				variant="danger"
				isDisabled={text.trim().toLowerCase() !== expectedWord}
				isBusy={isBusy}
				onPress={onConfirm}
			/>
		</>
	);
}
