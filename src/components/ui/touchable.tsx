import type { Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { getInputProps } from './input-props';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'onLongPress'> {
	readonly onPress?: () => void;
	/** Also a right click or the menu key on web. */
	readonly onLongPress?: () => void;
	readonly ref?: Ref<View>;
}

/** A button unless `role` says otherwise, which dims while it is pressed. */
export function Touchable({ className, role = 'button', onPress, ...props }: TouchableProps) {
	return (
		<Pressable
			role={role}
			className={twMerge('active:opacity-60', props.disabled && 'opacity-40', className)}
			onPress={onPress && (() => onPress())}
			{...getInputProps(role, onPress, props.onLongPress)}
			{...props}
		/>
	);
}
