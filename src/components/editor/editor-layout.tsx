import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ENTRY_TOO_LONG_MESSAGE } from '@/constants/limits';
import { UserError } from '@/errors/user-error';
import type { Autosaver, CloseOutcome } from '@/services/editor/autosaver';
import { useLayoutStore } from '@/stores/layout-store';
import { showErrorToast } from '@/stores/toast';
import type { Entry } from '@/types/entry';

import { ContextChips } from '../context/context-chips';
import { LocationHint } from '../context/location-hint';
import { AboveKeyboardView } from '../layout/keyboard';
import { COLUMN_CLASS_NAME } from '../layout/page';
import { Pane } from '../layout/panes';
import { AddPhotoButton } from '../photo/add-photo-button';
import { EditorPhotos } from '../photo/editor-photos';
import { PhotoDropTarget } from '../photo/photo-drop-target';
import { ChipStrip } from '../ui/chip';
import { BottomInset } from './bottom-inset';
import { DateChip } from './date-chip';
import { EditorHeader, FullScreenHeader } from './editor-header';
import type { EditorControls } from './editor-part-props';
import { EditorPreview } from './editor-preview';
import { EntryTextField } from './entry-text-field';
import { FormatBar } from './format-bar';
import { SaveFailureNotice } from './save-failure-notice';
import { TagsChip } from './tags-chip';
import type { TextFieldHandle } from './text-field-props';
import { useDismissKey } from './use-dismiss-key';
import { useEditorMode } from './use-editor-mode';

const LENGTH_ERROR = new UserError(`${ENTRY_TOO_LONG_MESSAGE} Nothing was added.`);

interface EditorLayoutProps {
	readonly entry: Entry;
	readonly autosaver: Autosaver;
	readonly onClosed: (outcome: CloseOutcome) => void;
}

/** Composes the editor. Full screen hides its parts without unmounting them. */
export function EditorLayout({ entry, autosaver, onClosed }: EditorLayoutProps) {
	const insets = useSafeAreaInsets();
	const fieldRef = useRef<TextFieldHandle>(null);
	const [mode, setMode] = useEditorMode(fieldRef);
	const editor = useMemo<EditorControls>(
		() => ({
			isNew: autosaver.session.isNew,
			autosaver,
			runCommand: (command) => fieldRef.current?.runCommand(command),
		}),
		[autosaver],
	);
	const closeEditor = () =>
		void autosaver.close().then((outcome) => outcome && onClosed(outcome));
	useDismissKey(mode === 'write' ? closeEditor : () => setMode('write'));
	// What is typed after New entry must not reach this entry.
	const isReplaced = useLayoutStore(({ replacedEntryId }) => replacedEntryId === entry.id);
	const partsClassName = mode === 'fullScreen' ? 'hidden' : COLUMN_CLASS_NAME;

	return (
		<AboveKeyboardView>
			<View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
				{mode === 'fullScreen' && <FullScreenHeader onExit={() => setMode('write')} />}
				<View className={partsClassName}>
					<EditorHeader
						editor={editor}
						mode={mode}
						onChangeMode={setMode}
						onClose={closeEditor}
					/>
					<ChipStrip>
						<DateChip entry={entry} />
						<TagsChip entry={entry} editor={editor} />
						<ContextChips entry={entry} />
					</ChipStrip>
					<LocationHint entry={entry} editor={editor} />
					<EditorPhotos entry={entry} editor={editor} />
				</View>
				<SaveFailureNotice autosaver={autosaver} />
				<View className="flex-1">
					<Pane isVisible={mode !== 'preview' && !isReplaced}>
						<EntryTextField
							ref={fieldRef}
							getInitialText={autosaver.getText}
							onChangeText={autosaver.setText}
							onLengthExceeded={() => showErrorToast(LENGTH_ERROR)}
						/>
					</Pane>
					{mode === 'preview' && <EditorPreview entry={entry} editor={editor} />}
				</View>
				<View className={mode === 'preview' ? 'hidden' : partsClassName}>
					<FormatBar fieldRef={fieldRef}>
						<AddPhotoButton entry={entry} editor={editor} />
					</FormatBar>
				</View>
				<BottomInset />
				<PhotoDropTarget entry={entry} editor={editor} />
			</View>
		</AboveKeyboardView>
	);
}
