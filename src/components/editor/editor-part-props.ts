import type { Autosaver } from '@/services/editor/autosaver';
import type { TextCommand } from '@/services/editor/text-edit';
import type { Entry } from '@/types/entry';

export interface EditorControls {
	/** True if the entry was an empty draft when the editor opened. */
	readonly isNew: boolean;
	/** Holds the current text; `entry.text` lags behind it. */
	readonly autosaver: Autosaver;
	/** Edits the text, as in `runCommand((text, selection) => insertBlock(text, selection, '…'))`. */
	runCommand(command: TextCommand): void;
}

/** What each part of the editor receives. Parts change other fields with `useEntryUpdater`. */
export interface EditorPartProps {
	readonly entry: Entry;
	readonly editor: EditorControls;
}
