import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react';

import { useEntryFont } from '@/hooks/use-entry-font';

import {
	type EntryTextFieldProps,
	TEXT_FIELD_LABEL,
	TEXT_FIELD_PLACEHOLDER,
	type TextFieldHandle,
} from './text-field-props';
import { controlTextarea } from './textarea-controller';

/** React never sees the text: it would copy a `value` or `defaultValue` on every keystroke. */
export function EntryTextField({ ref, getInitialText, ...listeners }: EntryTextFieldProps) {
	const { fontFamily, fontSize, lineHeight } = useEntryFont().bodyStyle;
	const textareaRef = useRef<HTMLTextAreaElement>(null);
	const handleRef = useRef<TextFieldHandle>(null);
	const readInitialText = useEffectEvent(getInitialText);
	const onChangeText = useEffectEvent(listeners.onChangeText);
	const onLengthExceeded = useEffectEvent(listeners.onLengthExceeded);

	useLayoutEffect(() => {
		const textarea = textareaRef.current;
		if (!textarea) return;
		const controller = new AbortController();
		textarea.value = readInitialText();
		handleRef.current = controlTextarea(
			textarea,
			{ onChangeText, onLengthExceeded },
			controller.signal,
		);
		textarea.focus();
		textarea.scrollTop = textarea.scrollHeight;
		return () => controller.abort();
	}, []);

	useImperativeHandle(ref, () => ({
		runCommand: (command) => handleRef.current?.runCommand(command),
		undo: () => handleRef.current?.undo(),
		focus: () => handleRef.current?.focus(),
	}));

	return (
		<textarea
			ref={textareaRef}
			aria-label={TEXT_FIELD_LABEL}
			placeholder={TEXT_FIELD_PLACEHOLDER}
			autoComplete="off"
			className="min-h-0 flex-1 resize-none scroll-pt-6 scroll-pb-12 bg-transparent pt-3 pb-12 text-foreground [unicode-bidi:plaintext] placeholder:text-muted"
			style={{
				fontFamily: fontFamily === 'System' ? 'system-ui' : fontFamily,
				fontSize,
				lineHeight: `${lineHeight}px`,
				// As a class, uniwind would also compile it for phones and report an error.
				paddingInline: 'max(20px, 50% - 336px)',
			}}
		/>
	);
}
