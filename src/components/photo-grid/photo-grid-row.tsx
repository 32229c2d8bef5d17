import { range } from 'es-toolkit/math/range';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo } from 'react';
import { View } from 'react-native';

import { getLocalDayOfKey } from '@/services/entry/sort-key';
import type { GridCell, GridRow } from '@/services/looking-back/photo-grid';
import { formatLocalDay } from '@/utils/format-date';

import { PhotoImage } from '../photo/photo-image';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface PhotoGridRowProps {
	readonly row: GridRow;
	readonly columnCount: number;
	readonly onOpen: (cell: GridCell) => void;
}

function PhotoTile({
	cell,
	onOpen,
}: Pick<PhotoGridRowProps, 'onOpen'> & { readonly cell: GridCell }) {
	if (!cell.photoId) return <View className="absolute inset-0.5 rounded-xl bg-default" />;
	return (
		<Touchable
			testID="photo-tile"
			aria-label={`Photo from ${formatLocalDay(getLocalDayOfKey(cell.sortKey), 'short')}`}
			className="absolute inset-0.5 rounded-xl"
			onPress={() => onOpen(cell)}
		>
			<PhotoImage photoId={cell.photoId} className="size-full rounded-xl" />
		</Touchable>
	);
}

/** Compared by value, because each load of the list's window builds the grid anew. */
export const PhotoGridRow = memo(function PhotoGridRow({
	row,
	columnCount,
	onOpen,
}: PhotoGridRowProps) {
	return (
		<View className="px-3.5">
			{row.startsMonth && (
				<Text variant="label" className="px-1.5 pt-4 pb-2.5">
					{formatLocalDay(`${row.month}-01`, 'monthYear')}
				</Text>
			)}
			<View className="flex-row" style={{ aspectRatio: columnCount }}>
				{range(columnCount).map((columnIndex) => {
					const cell = row.cells[columnIndex];
					return (
						<View key={columnIndex} className="flex-1">
							{cell && <PhotoTile cell={cell} onOpen={onOpen} />}
						</View>
					);
				})}
			</View>
		</View>
	);
}, isEqual);
