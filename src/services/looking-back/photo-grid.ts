import type { ListSlot } from '../entry/list-window';
import { getLocalDayOfKey, getSortKeyRange } from '../entry/sort-key';
import type { PhotoGroup } from './photo-list';

export interface GridCell {
	readonly sortKey: number;
	readonly position: number;
	/** Undefined outside the list's window. */
	readonly photoId: string | undefined;
}

export interface GridRow {
	readonly key: string;
	/** `yyyy-MM`. */
	readonly month: string;
	readonly startsMonth: boolean;
	/** The index of the first cell's slot. */
	readonly slotIndex: number;
	readonly cells: GridCell[];
}

/** Fills rows of `columnCount` photos; each month starts a new row. */
export function buildPhotoGrid(
	slots: readonly ListSlot<PhotoGroup>[],
	columnCount: number,
): GridRow[] {
	const rows: GridRow[] = [];
	let month = '';
	let monthStartKey = Infinity;
	for (const [slotIndex, { sortKey, photoCount, item }] of slots.entries()) {
		if (sortKey < monthStartKey) {
			month = getLocalDayOfKey(sortKey).slice(0, 7);
			[monthStartKey] = getSortKeyRange({ fromDay: `${month}-01` });
		}
		for (let position = 0; position < photoCount; position++) {
			const cell = { sortKey, position, photoId: item?.photoIds[position] };
			const row = rows.at(-1);
			const startsMonth = row?.month !== month;
			if (!startsMonth && row.cells.length < columnCount) row.cells.push(cell);
			else
				rows.push({
					key: `${sortKey} ${position}`,
					month,
					startsMonth,
					slotIndex,
					cells: [cell],
				});
		}
	}
	return rows;
}
