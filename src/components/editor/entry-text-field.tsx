import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { TextInput } from 'react-native';

import { MAX_ENTRY_LENGTH } from '@/constants/limits';
import { useEntryFont } from '@/hooks/use-entry-font';
import { continueList } from '@/services/editor/line-prefix';
import {
	applyTextEdit,
	computeTextEdit,
	createCaret,
	replaceRange,
	type TextEdit,
} from '@/services/editor/text-edit';
import { createUndoHistory } from '@/services/editor/undo-history';

import { COLUMN_CLASS_NAME } from '../layout/page';
import { usePalette } from '../ui/palette';
import {
	type EntryTextFieldProps,
	TEXT_FIELD_LABEL,
	TEXT_FIELD_PLACEHOLDER,
} from './text-field-props';

export function EntryTextField({
	ref,
	getInitialText,
	onChangeText,
	onLengthExceeded,
}: EntryTextFieldProps) {
	const palette = usePalette();
	const { bodyStyle } = useEntryFont();
	const inputRef = useRef<TextInput>(null);
	const [history] = useState(createUndoHistory);
	const [text, setText] = useState(getInitialText);
	const [requestedSelection, setRequestedSelection] = useState(() => createCaret(text.length));
	/** Ahead of the state when several commands run before a render. */
	const current = useRef({ text, selection: requestedSelection }).current;

	// A controlled `selection` prop would interrupt the keyboard's composition on Android.
	useLayoutEffect(() => {
		inputRef.current?.setSelection(requestedSelection.start, requestedSelection.end);
	}, [requestedSelection]);

	/** `maxLength` would cut a paste short. When `value` stays, TextInput restores the native text. */
	const commitText = (nextText: string, cause: 'typing' | 'command' | 'undo') => {
		if (nextText.length > Math.max(MAX_ENTRY_LENGTH, current.text.length)) {
			setRequestedSelection({ ...current.selection });
			onLengthExceeded();
			return false;
		}
		if (cause !== 'undo') history.recordChange(current.text, nextText, cause);
		current.text = nextText;
		setText(nextText);
		onChangeText(nextText);
		return true;
	};

	const commitEdit = (edit: TextEdit, cause: 'command' | 'undo') => {
		if (!commitText(applyTextEdit(current.text, edit), cause)) return;
		current.selection = edit.selection;
		setRequestedSelection(edit.selection);
	};

	// Enter cannot be intercepted. Both platforms report a change before the selection that follows
	// it, so `current.selection` is still where the newline was typed.
	const handleChangeText = (nextText: string) => {
		const isNewline =
			nextText === applyTextEdit(current.text, replaceRange(current.selection, '\n'));
		const listEdit = isNewline ? continueList(current.text, current.selection) : null;
		if (listEdit) commitEdit(listEdit, 'command');
		else commitText(nextText, 'typing');
	};

	useImperativeHandle(ref, () => ({
		runCommand(command) {
			const edit = command(current.text, current.selection);
			if (edit) commitEdit(edit, 'command');
		},
		undo() {
			const previousText = history.popStep();
			if (previousText !== undefined)
				commitEdit(computeTextEdit(current.text, previousText), 'undo');
		},
		focus: () => inputRef.current?.focus(),
	}));

	return (
		<TextInput
			ref={inputRef}
			aria-label={TEXT_FIELD_LABEL}
			placeholder={TEXT_FIELD_PLACEHOLDER}
			autoFocus
			multiline
			disableFullscreenUI
			autoComplete="off"
			importantForAutofill="no"
			textAlignVertical="top"
			placeholderTextColor={palette.muted}
			cursorColor={palette.foreground}
			selectionColor={palette.muted}
			className={`flex-1 px-5 pt-3 pb-6 text-foreground ${COLUMN_CLASS_NAME}`}
			style={bodyStyle}
			value={text}
			onChangeText={handleChangeText}
			onSelectionChange={({ nativeEvent }) => {
				current.selection = nativeEvent.selection;
			}}
		/>
	);
}
