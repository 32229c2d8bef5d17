import { memo, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import type { Block, ListItem } from '@common/markdown/blocks';
import { isRightToLeftBlock } from '@common/markdown/text-direction';

import { CaptionBlock, CodeBlock, HeadingBlock, PhotoBlock } from './leaf-blocks';
import { ListMarker } from './list-marker';
import { MarkdownThemeContext, scaleTheme, useMarkdownTheme } from './markdown-context';
import { RichText } from './rich-text';
import { TableBlock } from './table-block';
import { useIncrementalItems } from './use-incremental-items';

/** The gap between list items, in font sizes. Other blocks are one font size apart. */
const COMPACT_GAP = 0.3;
const SMALL_PRINT_SCALE = 0.88;

function SmallPrint({ children }: { readonly children: ReactNode }) {
	const theme = useMarkdownTheme();
	const scaledTheme = useMemo(() => scaleTheme(theme, SMALL_PRINT_SCALE), [theme]);
	return <MarkdownThemeContext value={scaledTheme}>{children}</MarkdownThemeContext>;
}

interface BlockListProps {
	readonly blocks: readonly Block[];
	readonly isCompact?: boolean;
}

interface IndentedBlocksProps extends BlockListProps {
	readonly isRightToLeft: boolean;
	/** Drawn in the margin. */
	readonly children: ReactNode;
}

function IndentedBlocks({ isRightToLeft, children, ...props }: IndentedBlocksProps) {
	return (
		<View className={isRightToLeft ? 'flex-row-reverse gap-2' : 'flex-row gap-2'}>
			{children}
			<View className="flex-1">
				<BlockList {...props} />
			</View>
		</View>
	);
}

const ListItemView = memo(function ListItemView({
	item,
	isRightToLeft,
}: {
	readonly item: ListItem;
	readonly isRightToLeft: boolean;
}) {
	return (
		<View role="listitem">
			<IndentedBlocks isCompact blocks={item.blocks} isRightToLeft={isRightToLeft}>
				<ListMarker marker={item.marker} isRightToLeft={isRightToLeft} />
			</IndentedBlocks>
		</View>
	);
});

function ListBlock({ block }: { readonly block: Extract<Block, { items: unknown }> }) {
	const { fontSize } = useMarkdownTheme().font;
	const isRightToLeft = isRightToLeftBlock(block);
	return (
		<View role="list" style={{ gap: fontSize * COMPACT_GAP }}>
			{useIncrementalItems(block.items).map((item, index) => (
				<ListItemView key={index} item={item} isRightToLeft={isRightToLeft} />
			))}
		</View>
	);
}

const BlockView = memo(function BlockView({ block }: { readonly block: Block }) {
	const { fontSize } = useMarkdownTheme().font;
	switch (block.kind) {
		case 'paragraph':
			return <RichText spans={block.spans} />;
		case 'term':
			return (
				<RichText
					isBold
					role="term"
					spans={block.spans}
					style={{ marginBottom: -fontSize }}
				/>
			);
		case 'heading':
			return <HeadingBlock level={block.level} spans={block.spans} />;
		case 'caption':
			return <CaptionBlock spans={block.spans} />;
		case 'photo':
			return <PhotoBlock photoId={block.photoId} caption={block.caption} />;
		case 'code':
			return <CodeBlock text={block.text} />;
		case 'rule':
			return <View role="separator" className="my-3 h-px bg-highlight" />;
		case 'list':
			return <ListBlock block={block} />;
		case 'quote':
		case 'definition':
			return (
				<IndentedBlocks blocks={block.blocks} isRightToLeft={isRightToLeftBlock(block)}>
					<View
						className={
							block.kind === 'quote' ? 'mx-2 w-0.5 rounded-full bg-foreground' : 'w-5'
						}
					/>
				</IndentedBlocks>
			);
		case 'table':
			return (
				<SmallPrint>
					<TableBlock rows={block.rows} isRightToLeft={isRightToLeftBlock(block)} />
				</SmallPrint>
			);
		case 'footnotes':
			return (
				<View className="mt-2 border-t border-border pt-4">
					<SmallPrint>
						<ListBlock block={block} />
					</SmallPrint>
				</View>
			);
	}
});

export function BlockList({ blocks, isCompact }: BlockListProps) {
	const { fontSize } = useMarkdownTheme().font;
	return (
		<View style={{ gap: fontSize * (isCompact ? COMPACT_GAP : 1) }}>
			{useIncrementalItems(blocks).map((block, index) => (
				<BlockView key={index} block={block} />
			))}
		</View>
	);
}
