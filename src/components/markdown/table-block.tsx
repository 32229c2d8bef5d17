import { clamp, sum, sumBy } from 'es-toolkit/math';
import { memo, useMemo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { TableCell } from '@common/markdown/blocks';

import { useMarkdownTheme } from './markdown-context';
import { RichText } from './rich-text';
import { useIncrementalItems } from './use-incremental-items';

const CELL_PADDING = 24;
/** In font sizes. */
const CHARACTER_WIDTH = 0.66;
const MIN_COLUMN_WIDTH = 2.5;
const MAX_COLUMN_WIDTH = 12;
const FULL_WIDTH_CHARACTER = /[\u2e80-\ud7af]/g;

type Row = readonly TableCell[];

/** Rows are laid out one by one, so each column's width is estimated from its longest text. */
function estimateColumnWidths(rows: readonly Row[], fontSize: number): number[] {
	const lengths: number[] = [];
	for (const row of rows) {
		let column = 0;
		for (const { spans, columnSpan } of row) {
			const length = sumBy(
				spans,
				({ text }) => text.replace(FULL_WIDTH_CHARACTER, '..').length,
			);
			for (const end = column + columnSpan; column < end; column += 1) {
				lengths[column] = Math.max(lengths[column] ?? 0, length / columnSpan);
			}
		}
	}
	return lengths.map(
		(length) =>
			clamp(length * CHARACTER_WIDTH, MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH) * fontSize +
			CELL_PADDING,
	);
}

interface TableRowProps {
	readonly row: Row;
	readonly columnWidths: readonly number[];
	readonly className: string;
}

const TableRow = memo(function TableRow({ row, columnWidths, className }: TableRowProps) {
	let column = 0;
	const takeColumns = (count: number) => {
		const width = sum(columnWidths.slice(column, column + count));
		column += count;
		return { width, flexGrow: width };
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
			{column < columnWidths.length && <View style={takeColumns(columnWidths.length)} />}
		</View>
	);
});

interface TableBlockProps {
	readonly rows: readonly Row[];
	readonly isRightToLeft: boolean;
}

export function TableBlock({ rows, isRightToLeft }: TableBlockProps) {
	const fontSize = useMarkdownTheme().font.fontSize * useWindowDimensions().fontScale;
	const columnWidths = useMemo(() => estimateColumnWidths(rows, fontSize), [rows, fontSize]);
	return (
		<View className="rounded-2xl bg-surface px-1 shadow-surface">
			<ScrollView horizontal contentContainerClassName="grow">
				<View role="table" className="grow">
					{useIncrementalItems(rows).map((row, index) => (
						<TableRow
							key={index}
							row={row}
							columnWidths={columnWidths}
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
