import { useEntryFont } from '@/hooks/use-entry-font';
import { isRightToLeftText } from '@common/markdown/text-direction';

import { Text, type TextProps } from '../ui/text';

const FONT_SCALE = 0.92;
const LINE_HEIGHT_RATIO = 1.6;

type SnippetTextProps = TextProps & {
	/** Decides the alignment, and is shown unless there are `children`. */
	readonly text: string;
};

/** The start of an entry on a card, in the writer's font. */
export function SnippetText({ text, children, ...props }: SnippetTextProps) {
	const font = useEntryFont();
	const fontSize = Math.round(font.fontSize * FONT_SCALE);
	return (
		<Text
			variant="entry"
			numberOfLines={3}
			className={isRightToLeftText([{ text }]) ? 'text-right' : undefined}
			style={[
				font.faces.regular,
				{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) },
			]}
			{...props}
		>
			{children ?? text}
		</Text>
	);
}
