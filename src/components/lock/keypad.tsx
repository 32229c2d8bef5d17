import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export const KEY_CLASS_NAME = 'size-[72px]';

interface KeypadProps {
	/** Receives a digit or `Backspace`. */
	readonly onKey: (key: string) => void;
	readonly isDisabled: boolean;
	/** The key at the bottom left. */
	readonly extraKey?: ReactNode;
}

export function Keypad({ onKey, isDisabled, extraKey }: KeypadProps) {
	const renderDigit = (digit: string) => (
		<Touchable
			key={digit}
			aria-label={digit}
			disabled={isDisabled}
			onPress={() => onKey(digit)}
			className={`${KEY_CLASS_NAME} items-center justify-center rounded-full bg-surface shadow-surface`}
		>
			<Text maxFontSizeMultiplier={1.4} className="text-[28px] leading-[36px] select-none">
				{digit}
			</Text>
		</Touchable>
	);
	return (
		<View
			className="w-[260px] flex-row flex-wrap justify-center gap-x-[20px] gap-y-[12px]"
			style={{ direction: 'ltr' }}
		>
			{[...'123456789'].map(renderDigit)}
			<View className={KEY_CLASS_NAME}>{!isDisabled && extraKey}</View>
			{renderDigit('0')}
			<IconButton
				icon={Delete}
				size={24}
				label="Delete digit"
				disabled={isDisabled}
				onPress={() => onKey('Backspace')}
				className={KEY_CLASS_NAME}
			/>
		</View>
	);
}
