import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode, RefObject } from 'react';
import { ScrollView, View } from 'react-native';

import { toggleBold, toggleItalic } from '@/services/editor/emphasis';
import { toggleHeading, toggleList } from '@/services/editor/line-prefix';
import { toggleLink } from '@/services/editor/link';

import { IconButton } from '../ui/icon-button';
import type { TextFieldHandle } from './text-field-props';

const FORMATS = [
	{ label: 'Bold', icon: Bold, command: toggleBold },
	{ label: 'Italic', icon: Italic, command: toggleItalic },
	{ label: 'Heading', icon: Heading, command: toggleHeading },
	{ label: 'List', icon: List, command: toggleList },
	{ label: 'Link', icon: Link, command: toggleLink },
];

interface FormatBarProps {
	readonly fieldRef: RefObject<TextFieldHandle | null>;
	/** Further icon buttons, after the formats. */
	readonly children?: ReactNode;
}

export function FormatBar({ fieldRef, children }: FormatBarProps) {
	const focusField = () => {
		fieldRef.current?.focus();
		return fieldRef.current;
	};
	return (
		<View
			role="toolbar"
			aria-label="Formatting"
			className="flex-row border-t border-border px-1.5 py-0.5"
			// In a browser, a button that took the focus would close the on-screen keyboard.
			onPointerDown={(event) => event.preventDefault()}
		>
			<ScrollView
				horizontal
				keyboardShouldPersistTaps="always"
				showsHorizontalScrollIndicator={false}
			>
				{FORMATS.map(({ command, ...button }) => (
					<IconButton
						key={button.label}
						size={18}
						tone="muted"
						onPress={() => focusField()?.runCommand(command)}
						{...button}
					/>
				))}
				{children}
			</ScrollView>
			<IconButton
				icon={Undo2}
				size={18}
				tone="muted"
				label="Undo typing"
				onPress={() => focusField()?.undo()}
			/>
		</View>
	);
}
