import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Eye from 'lucide-react-native/icons/eye';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { useMemo } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/utils/format-number';
import { countWords } from '@common/word-count';

import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import type { EditorPartProps } from './editor-part-props';
import type { EditorMode } from './use-editor-mode';
import { useTextSummary } from './use-settled-text';

function WordCount({ editor }: Pick<EditorPartProps, 'editor'>) {
	const { plainText } = useTextSummary(editor.autosaver);
	const wordCount = useMemo(() => countWords(plainText), [plainText]);
	return (
		<Text variant="detail" numberOfLines={1} className="flex-1 px-2 text-right">
			{formatCount(wordCount, 'word')}
		</Text>
	);
}

interface EditorHeaderProps extends Pick<EditorPartProps, 'editor'> {
	readonly mode: EditorMode;
	readonly onChangeMode: (mode: EditorMode) => void;
	readonly onClose: () => void;
}

export function EditorHeader({ editor, mode, onChangeMode, onClose }: EditorHeaderProps) {
	const isPreview = mode === 'preview';
	return (
		<View className="flex-row items-center px-2 pt-2">
			<IconButton icon={ChevronLeft} size={22} label="Close editor" onPress={onClose} />
			<WordCount editor={editor} />
			<IconButton
				icon={Eye}
				label="Preview"
				aria-pressed={isPreview}
				accessibilityState={{ selected: isPreview }}
				variant={isPreview ? 'filled' : 'plain'}
				onPress={() => onChangeMode(isPreview ? 'write' : 'preview')}
			/>
			<IconButton
				icon={Maximize2}
				size={18}
				label="Full screen"
				onPress={() => onChangeMode('fullScreen')}
			/>
		</View>
	);
}

export function FullScreenHeader({ onExit }: { readonly onExit: () => void }) {
	return (
		<View className="items-end px-2 pt-2">
			<StatusBar hidden animated />
			<IconButton
				icon={Minimize2}
				size={18}
				tone="muted"
				variant="filled"
				label="Exit full screen"
				onPress={onExit}
			/>
		</View>
	);
}
