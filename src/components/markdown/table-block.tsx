import { clamp } from 'es-toolkit/math/clamp';
import { sumBy } from 'es-toolkit/math/sumBy';
import { memo, useMemo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { TableCell } from '@common/markdown/blocks';

import { useMarkdownTheme } from './markdown-context';
import { RichText } from './rich-text';
import { useIncrementalItems } from './use-incremental-items';

const CELL_PADDING = 24;
/** In font sizes. */
const CHARACTER_WIDTH = 0.72;
/** In characters. */
const MIN_COLUMN_LENGTH = 3;
const MAX_COLUMN_LENGTH = 16;
const MAX_LINE_COUNT = 4;
const FULL_WIDTH_CHARACTER = /[\u2e80-\ud7af]/g;

type Row = readonly TableCell[];

interface Column {
	/** Fits the longest word. A table scrolls if its columns' minimums exceed the page. */
	readonly minWidth: number;
	/** The longest cell, in characters, which decides the column's share of any spare width. */
	readonly textLength: number;
}

/** Rows are laid out one by one, so the columns' widths are estimated from their text. */
function estimateColumns(rows: readonly Row[], fontSize: number): Column[] {
	const columns: Column[] = [];
	for (const row of rows) {
		let index = 0;
		for (const { spans, columnSpan } of row) {
			const text = spans
				.map((span) => span.text.replace(FULL_WIDTH_CHARACTER, '..'))
				.join('');
			const minLength = text
				.split(' ')
				.reduce(
					(longest, word) => Math.max(longest, word.length),
					text.length / MAX_LINE_COUNT,
				);
			const minWidth =
				clamp(minLength / columnSpan, MIN_COLUMN_LENGTH, MAX_COLUMN_LENGTH) *
					CHARACTER_WIDTH *
					fontSize +
				CELL_PADDING;
			for (const end = index + columnSpan; index < end; index += 1) {
				columns[index] = {
					minWidth: Math.max(columns[index]?.minWidth ?? 0, minWidth),
					textLength: Math.max(columns[index]?.textLength ?? 1, text.length / columnSpan),
				};
			}
		}
	}
	return columns;
}

interface TableRowProps {
	readonly row: Row;
	readonly columns: readonly Column[];
	readonly className: string;
}

const TableRow = memo(function TableRow({ row, columns, className }: TableRowProps) {
	let column = 0;
	const takeColumns = (count: number) => {
		const spanned = columns.slice(column, column + count);
		column += count;
		return {
			width: sumBy(spanned, ({ minWidth }) => minWidth),
			flexGrow: sumBy(spanned, ({ textLength }) => textLength),
		};
	};
	return (
		<View role="row" className={className}>
			{row.map(({ spans, isHeader, alignment, columnSpan }, index) => (
				<View
					key={index}
					role={isHeader ? 'columnheader' : 'cell'}
					className="px-3 py-2"
					style={takeColumns(columnSpan)}
				>
					<RichText
						spans={spans}
						isBold={isHeader}
						style={alignment && { textAlign: alignment }}
					/>
				</View>
			))}
			{column < columns.length && <View style={takeColumns(columns.length)} />}
		</View>
	);
});

interface TableBlockProps {
	readonly rows: readonly Row[];
	readonly isRightToLeft: boolean;
}

export function TableBlock({ rows, isRightToLeft }: TableBlockProps) {
	const fontSize = useMarkdownTheme().font.fontSize * useWindowDimensions().fontScale;
	const columns = useMemo(() => estimateColumns(rows, fontSize), [rows, fontSize]);
	return (
		<View className="rounded-2xl bg-surface px-1 shadow-surface">
			<ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
				<View role="table" className="grow">
					{useIncrementalItems(rows).map((row, index) => (
						<TableRow
							key={index}
							row={row}
							columns={columns}
							className={twJoin(
								isRightToLeft ? 'flex-row-reverse' : 'flex-row',
								index > 0 && 'border-t border-border',
							)}
						/>
					))}
				</View>
			</ScrollView>
		</View>
	);
}
