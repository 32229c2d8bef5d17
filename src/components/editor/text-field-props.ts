import type { Ref } from 'react';

import type { TextCommand } from '@/services/editor/text-edit';

export const TEXT_FIELD_LABEL = 'Entry text';
export const TEXT_FIELD_PLACEHOLDER = 'What happened today?';

export interface TextFieldHandle {
	/** Applies `command` to the selection as one undo step. */
	runCommand(command: TextCommand): void;
	undo(): void;
	focus(): void;
}

/** The field owns its text, so a keystroke renders nothing around it. */
export interface EntryTextFieldProps {
	readonly ref: Ref<TextFieldHandle>;
	/** Read once, when the field mounts. */
	readonly getInitialText: () => string;
	readonly onChangeText: (text: string) => void;
	/** Called instead of `onChangeText` when a change would exceed MAX_ENTRY_LENGTH. */
	readonly onLengthExceeded: () => void;
}
