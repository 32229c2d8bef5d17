import { escape } from 'es-toolkit/string/escape';

import { MAX_ENTRY_LENGTH } from '@/constants/limits';
import { toggleBold, toggleItalic } from '@/services/editor/emphasis';
import { continueList } from '@/services/editor/line-prefix';
import { toggleLink } from '@/services/editor/link';
import { applyTextEdit, computeTextEdit, type TextCommand } from '@/services/editor/text-edit';

import type { EntryTextFieldProps, TextFieldHandle } from './text-field-props';

const MAX_TYPED_LINE_COUNT = 20;

const COMMANDS_BY_KEY: Readonly<Record<string, TextCommand>> = {
	b: toggleBold,
	i: toggleItalic,
	k: toggleLink,
};

/** On Apple keyboards, Control-B and Control-K move the caret and delete. */
const SHORTCUT_MODIFIER = /Mac|iPad|iPhone/.test(navigator.userAgent) ? 'metaKey' : 'ctrlKey';

function findShortcutCommand(event: KeyboardEvent): TextCommand | undefined {
	if (!event[SHORTCUT_MODIFIER] || event.altKey || event.shiftKey) return undefined;
	// A layout without Latin letters is matched by key position.
	const letter = /^[ -~]$/.test(event.key) ? event.key : event.code.replace('Key', '');
	return COMMANDS_BY_KEY[letter.toLowerCase()];
}

/** Replaces the focused field's selection. Only `execCommand` adds to the browser's undo stack. */
function insertUndoableText(text: string): void {
	// Chromium's `insertText` lays out the field again for each line. Firefox refuses `insertHTML`.
	const hasManyLines = text.split('\n').length > MAX_TYPED_LINE_COUNT;
	if (hasManyLines && document.execCommand('insertHTML', false, escape(text))) return;
	document.execCommand(text ? 'insertText' : 'delete', false, text);
}

/** Adds the editor's behaviour to `textarea` until `signal` aborts. */
export function controlTextarea(
	textarea: HTMLTextAreaElement,
	{
		onChangeText,
		onLengthExceeded,
	}: Pick<EntryTextFieldProps, 'onChangeText' | 'onLengthExceeded'>,
	signal: AbortSignal,
): TextFieldHandle {
	let text = textarea.value;
	let isShiftPressed = false;

	function refusesLength(nextLength: number): boolean {
		const isRefused = nextLength > Math.max(MAX_ENTRY_LENGTH, text.length);
		if (isRefused) onLengthExceeded();
		return isRefused;
	}

	function handleInput(): void {
		const nextText = textarea.value;
		// Composition cannot be cancelled in `beforeinput`.
		if (refusesLength(nextText.length)) {
			const { start, end, replacement } = computeTextEdit(nextText, text);
			return textarea.setRangeText(replacement, start, end, 'end');
		}
		text = nextText;
		onChangeText(text);
	}

	function replaceText(nextText: string): void {
		const { start, end, replacement } = computeTextEdit(text, nextText);
		textarea.setSelectionRange(start, end);
		if (document.activeElement === textarea) insertUndoableText(replacement);
		// The field has no focus behind the preview or a sheet.
		if (textarea.value === nextText) return;
		textarea.value = nextText;
		handleInput();
	}

	function runCommand(command: TextCommand): boolean {
		const edit = command(text, { start: textarea.selectionStart, end: textarea.selectionEnd });
		if (!edit) return false;
		const nextText = applyTextEdit(text, edit);
		if (refusesLength(nextText.length)) return true;
		if (nextText !== text) replaceText(nextText);
		textarea.setSelectionRange(edit.selection.start, edit.selection.end);
		return true;
	}

	function handleBeforeInput(event: InputEvent): void {
		if (event.inputType === 'insertLineBreak') {
			if (!isShiftPressed && runCommand(continueList)) event.preventDefault();
		} else if (event.data && event.cancelable) {
			const insertedLength = event.data.replaceAll('\r\n', '\n').length;
			const selectedLength = textarea.selectionEnd - textarea.selectionStart;
			if (refusesLength(text.length - selectedLength + insertedLength))
				event.preventDefault();
		}
	}

	function handleKeyDown(event: KeyboardEvent): void {
		isShiftPressed = event.shiftKey;
		const command = findShortcutCommand(event);
		if (!command) return;
		event.preventDefault();
		runCommand(command);
	}

	textarea.addEventListener('keydown', handleKeyDown, { signal });
	textarea.addEventListener('beforeinput', handleBeforeInput, { signal });
	textarea.addEventListener('input', handleInput, { signal });
	return {
		runCommand,
		undo: () => document.execCommand('undo'),
		focus: () => textarea.focus(),
	};
}
