import {
	type Control,
	type FieldPathByValue,
	type FieldValues,
	useController,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field';

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
	readonly control: Control<Values, unknown, Output>;
	readonly name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a react-hook-form value, with its validation error beneath it. */
export function FormField<Values extends FieldValues, Output>({
	control,
	name,
	...props
}: FormFieldProps<Values, Output>) {
	const { field, fieldState } = useController({ control, name });
	return (
		<TextField
			ref={field.ref}
			value={field.value}
			onChangeText={field.onChange}
			onBlur={field.onBlur}
			errorMessage={fieldState.error?.message}
			{...props}
		/>
	);
}
