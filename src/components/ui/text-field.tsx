import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, type Ref, useId, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Announcement } from './announcement';
import { Icon } from './icon';
import { usePalette } from './palette';
import { Text } from './text';

export interface TextFieldProps extends TextInputProps {
	/** Also the accessible name. */
	readonly label: string;
	readonly isLabelHidden?: boolean;
	readonly description?: string;
	readonly errorMessage?: string;
	readonly icon?: LucideIcon;
	readonly trailing?: ReactNode;
	readonly ref?: Ref<TextInput>;
}

export function TextField({
	label,
	isLabelHidden,
	description,
	errorMessage,
	icon,
	trailing,
	className,
	onFocus,
	onBlur,
	...props
}: TextFieldProps) {
	const palette = usePalette();
	const noteId = useId();
	const note = errorMessage || description;
	const [isFocused, setIsFocused] = useState(false);
	return (
		<View className="gap-1.5">
			{!isLabelHidden && (
				<Text variant="label" aria-hidden className="px-1">
					{label}
				</Text>
			)}
			<View
				className={twMerge(
					'flex-row items-center gap-2.5 rounded-2xl border border-transparent bg-surface ps-4 shadow-surface',
					!trailing && 'pe-4',
					isFocused && 'border-muted',
					errorMessage && 'border-danger',
				)}
			>
				{icon && <Icon icon={icon} size={18} tone="muted" />}
				<TextInput
					aria-label={label}
					aria-invalid={Boolean(errorMessage)}
					aria-describedby={note ? noteId : undefined}
					accessibilityHint={note}
					placeholderTextColor={palette.muted}
					cursorColor={palette.foreground}
					selectionColor={palette.muted}
					textAlignVertical={props.multiline ? 'top' : 'center'}
					className={twMerge(
						'min-h-12 min-w-0 flex-1 py-3 font-normal text-[1rem] text-foreground',
						className,
					)}
					onFocus={(event) => {
						setIsFocused(true);
						onFocus?.(event);
					}}
					onBlur={(event) => {
						setIsFocused(false);
						onBlur?.(event);
					}}
					{...props}
				/>
				{trailing}
			</View>
			{errorMessage ? <Announcement message={errorMessage} /> : null}
			{note ? (
				<Text
					id={noteId}
					variant="detail"
					role={errorMessage ? 'alert' : undefined}
					tone={errorMessage ? 'danger' : undefined}
					className="px-1"
				>
					{note}
				</Text>
			) : null}
		</View>
	);
}
