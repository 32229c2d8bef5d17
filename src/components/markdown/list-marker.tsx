import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Text, useWindowDimensions, View } from 'react-native';

import type { ListItem } from '@common/markdown/blocks';

import { Icon } from '../ui/icon';
import { useMarkdownTheme } from './markdown-context';

function TaskCheckbox({ isDone }: { readonly isDone: boolean }) {
	const { fontSize, bodyStyle } = useMarkdownTheme().font;
	const { fontScale } = useWindowDimensions();
	return (
		<View
			accessible
			role="img"
			aria-label={isDone ? 'Done' : 'To do'}
			className="items-center justify-center"
			style={{
				minWidth: fontSize * 1.25,
				height: (bodyStyle.lineHeight ?? fontSize) * fontScale,
			}}
		>
			<Icon
				icon={isDone ? SquareCheck : Square}
				size={fontSize * fontScale * 1.1}
				tone={isDone ? 'foreground' : 'muted'}
			/>
		</View>
	);
}

interface ListMarkerProps extends Pick<ListItem, 'marker'> {
	readonly isRightToLeft: boolean;
}

export function ListMarker({ marker, isRightToLeft }: ListMarkerProps) {
	const { font, palette } = useMarkdownTheme();
	if (marker === 'open' || marker === 'done') return <TaskCheckbox isDone={marker === 'done'} />;
	const numberLabel = isRightToLeft ? `.${marker}` : `${marker}.`;
	return (
		<Text
			aria-hidden={marker === 'bullet'}
			style={[
				font.bodyStyle,
				{ color: palette.muted, minWidth: font.fontSize * 1.25, textAlign: 'center' },
			]}
		>
			{marker === 'bullet' ? '•' : numberLabel}
		</Text>
	);
}
