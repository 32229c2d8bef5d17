import { type RefObject, useImperativeHandle, useRef } from 'react';
import {
	type Control,
	type FieldPathByValue,
	type FieldValues,
	useController,
} from 'react-hook-form';
import type { TextInput } from 'react-native';

import { TextField, type TextFieldProps } from './text-field';

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
	readonly control: Control<Values, unknown, Output>;
	readonly name: FieldPathByValue<Values, string>;
	/** To focus the field at once: keys typed before the timer of `setFocus` reach the previous one. */
	readonly ref?: RefObject<TextInput | null>;
}

/** A `TextField` bound to a react-hook-form value, with its validation error beneath it. */
export function FormField<Values extends FieldValues, Output>({
	control,
	name,
	ref,
	...props
}: FormFieldProps<Values, Output>) {
	const { field, fieldState } = useController({ control, name });
	const defaultRef = useRef<TextInput>(null);
	const inputRef = ref ?? defaultRef;
	useImperativeHandle(field.ref, () => inputRef.current);
	return (
		<TextField
			ref={inputRef}
			// A phone hides its keyboard on submitting; a browser keeps the caret for a correction.
			blurOnSubmit={process.env.EXPO_OS === 'web' ? false : undefined}
			value={field.value}
			onChangeText={field.onChange}
			onBlur={field.onBlur}
			errorMessage={fieldState.error?.message}
			{...props}
		/>
	);
}
