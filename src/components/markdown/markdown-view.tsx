import { useMemo } from 'react';

import { useEntryFont } from '@/hooks/use-entry-font';
import { parseMarkdownBlocks } from '@common/markdown/blocks';

import { usePalette } from '../ui/palette';
import { BlockList } from './block-list';
import {
	HashtagPressContext,
	MarkdownThemeContext,
	type PhotoRenderer,
	PhotoRendererContext,
} from './markdown-context';

interface MarkdownViewProps {
	readonly text: string;
	/** Draws a referenced photo; its caption is drawn below. */
	readonly renderPhoto?: PhotoRenderer;
	/** Receives the normalized tag. */
	readonly onHashtagPress?: (tag: string) => void;
}

/** Renders MultiMarkdown in the writer's font. */
export function MarkdownView({ text, renderPhoto, onHashtagPress }: MarkdownViewProps) {
	const font = useEntryFont();
	const palette = usePalette();
	const theme = useMemo(() => ({ font, palette }), [font, palette]);
	const blocks = useMemo(() => parseMarkdownBlocks(text), [text]);
	return (
		<MarkdownThemeContext value={theme}>
			<PhotoRendererContext value={renderPhoto}>
				<HashtagPressContext value={onHashtagPress}>
					<BlockList blocks={blocks} />
				</HashtagPressContext>
			</PhotoRendererContext>
		</MarkdownThemeContext>
	);
}
