import { use } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';

import type { Mark, Span } from '@common/markdown/spans';
import { isRightToLeftText } from '@common/markdown/text-direction';

import { getInputProps } from '../ui/input-props';
import { type InlineProps, LinkText, ScriptText } from './inline-elements';
import { HashtagPressContext, type MarkdownTheme, useMarkdownTheme } from './markdown-context';

export const MONOSPACE_FONT = Platform.select({
	ios: 'Menlo',
	android: 'monospace',
	default: 'ui-monospace, Menlo, Consolas, monospace',
});
export const CODE_SCALE = 0.85;

/** Scripts that the bundled fonts lack. A browser may have to synthesize their bold. */
const FALLBACK_SCRIPT = /[\u0590-\u1cff\u2e80-\ud7af]/;
const RIGHT_TO_LEFT_STYLE: TextStyle = { writingDirection: 'rtl', textAlign: 'right' };

function getSpanStyle(
	span: Span,
	{ font, palette }: MarkdownTheme,
	isBoldBlock: boolean,
): TextStyle {
	const hasMark = (...marks: Mark[]) => marks.some((mark) => span.marks.includes(mark));
	const { regular, italic, bold, boldItalic } = font.faces;
	const [upright, slanted] =
		isBoldBlock || hasMark('strong') ? [bold, boldItalic] : [regular, italic];
	return {
		...(hasMark('em') ? slanted : upright),
		...(hasMark('code') && {
			fontFamily: MONOSPACE_FONT,
			fontSize: font.fontSize * CODE_SCALE,
		}),
		...(hasMark('code', 'mark') && {
			backgroundColor: palette.border,
			borderRadius: 4,
			paddingHorizontal: 3,
		}),
		...((hasMark('ins') || span.url !== undefined) && { textDecorationLine: 'underline' }),
		...(hasMark('s', 'del') && { textDecorationLine: 'line-through', color: palette.muted }),
		...(span.tag !== undefined && { color: palette.muted }),
	};
}

function HashtagText({ tag, text, style }: InlineProps & { readonly tag: string }) {
	const onPress = use(HashtagPressContext);
	if (!onPress) return <Text style={style}>{text}</Text>;
	const openTag = () => onPress(tag);
	return (
		<Text
			role="link"
			className="underline decoration-dotted web:underline-offset-4"
			style={style}
			onPress={openTag}
			{...getInputProps('link', openTag)}
		>
			{text}
		</Text>
	);
}

function StyledSpan({ span, style }: { readonly span: Span; readonly style: TextStyle }) {
	const { text, url, tag, marks } = span;
	const position = marks.find((mark) => mark === 'sub' || mark === 'sup');
	if (url) return <LinkText url={url} text={text} style={style} />;
	if (tag) return <HashtagText tag={tag} text={text} style={style} />;
	if (position) return <ScriptText position={position} text={text} style={style} />;
	return <Text style={style}>{text}</Text>;
}

interface RichTextProps extends TextProps {
	readonly spans: readonly Span[];
	readonly isBold?: boolean;
	readonly isMuted?: boolean;
}

/** One selectable block of styled text, in the direction of its first letter. */
export function RichText({ spans, isBold = false, isMuted, style, ...props }: RichTextProps) {
	const theme = useMarkdownTheme();
	const { font, palette } = theme;
	const usesFallbackFont = spans.some(({ text }) => FALLBACK_SCRIPT.test(text));
	return (
		<Text
			selectable
			className={usesFallbackFont ? 'web:[font-synthesis-weight:auto]' : undefined}
			style={[
				font.bodyStyle,
				{ color: isMuted ? palette.muted : palette.foreground },
				isBold && font.faces.bold,
				isRightToLeftText(spans) && RIGHT_TO_LEFT_STYLE,
				style,
			]}
			{...props}
		>
			{spans.map((span, index) =>
				span.marks.length > 0 || span.url || span.tag ? (
					<StyledSpan key={index} span={span} style={getSpanStyle(span, theme, isBold)} />
				) : (
					span.text
				),
			)}
		</Text>
	);
}
