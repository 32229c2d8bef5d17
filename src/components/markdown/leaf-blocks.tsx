import { use } from 'react';
import { Text, View } from 'react-native';

import type { Span } from '@common/markdown/spans';

import { PhotoRendererContext, useMarkdownTheme } from './markdown-context';
import { CODE_SCALE, MONOSPACE_FONT, RichText } from './rich-text';

/** Font size by heading level, relative to the body. Deeper levels are bold body text. */
const HEADING_SCALES = [1.5, 1.28, 1.12];
const CAPTION_SCALE = 0.82;

interface TextBlockProps {
	readonly spans: readonly Span[];
}

export function HeadingBlock({ level, spans }: TextBlockProps & { readonly level: number }) {
	const fontSize = Math.round(
		useMarkdownTheme().font.fontSize * (HEADING_SCALES[level - 1] ?? 1),
	);
	return (
		<RichText
			isBold
			role="heading"
			// The page's title is level 1.
			aria-level={Math.min(level + 1, 6)}
			spans={spans}
			style={{ fontSize, lineHeight: Math.round(fontSize * 1.4), paddingTop: fontSize * 0.3 }}
		/>
	);
}

export function CaptionBlock({ spans }: TextBlockProps) {
	const fontSize = Math.round(useMarkdownTheme().font.fontSize * CAPTION_SCALE);
	return (
		<RichText
			isMuted
			spans={spans}
			style={{ fontSize, lineHeight: Math.round(fontSize * 1.5), textAlign: 'center' }}
		/>
	);
}

export function PhotoBlock({
	photoId,
	caption,
}: {
	readonly photoId: string;
	readonly caption: string;
}) {
	const renderPhoto = use(PhotoRendererContext);
	return (
		<View className="gap-2">
			{renderPhoto?.(photoId, caption)}
			{caption !== '' && <CaptionBlock spans={[{ text: caption, marks: [] }]} />}
		</View>
	);
}

/** Lines wrap, since an indented paragraph of prose is a code block too. */
export function CodeBlock({ text }: { readonly text: string }) {
	const { font, palette } = useMarkdownTheme();
	const fontSize = Math.round(font.fontSize * CODE_SCALE);
	const lineHeight = Math.round(fontSize * 1.6);
	return (
		<View className="rounded-2xl bg-surface px-4 py-3 shadow-surface">
			<Text
				selectable
				style={{
					fontFamily: MONOSPACE_FONT,
					fontSize,
					lineHeight,
					color: palette.foreground,
				}}
			>
				{text}
			</Text>
		</View>
	);
}
