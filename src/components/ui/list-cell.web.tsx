import { debounce } from 'es-toolkit/function/debounce';
import { type RefObject, useLayoutEffect } from 'react';
import { View, type ViewProps } from 'react-native';

const SORT_DELAY_MS = 150;

const cellIndices = new WeakMap<Element, number>();
const unsortedContainers = new Set<Element>();

function sortCells(container: Element): void {
	const getIndex = (cell: Element) => cellIndices.get(cell) ?? 0;
	const cells = [...container.children].sort(
		(first, second) => getIndex(first) - getIndex(second),
	);
	if (cells.every((cell, index) => cell === container.children[index])) return;
	// A moved element loses focus and its pending click, so the other cells move around that one.
	const anchor =
		container.querySelector(':scope > :active') ??
		container.querySelector(':scope > :focus-within') ??
		cells[0];
	if (!anchor) return;
	anchor.before(...cells.slice(0, cells.indexOf(anchor)));
	anchor.after(...cells.slice(cells.indexOf(anchor) + 1));
}

const scheduleSort = debounce(() => {
	unsortedContainers.forEach(sortCells);
	unsortedContainers.clear();
}, SORT_DELAY_MS);

document.addEventListener('keydown', ({ key }) => key === 'Tab' && scheduleSort.flush(), true);

interface ListCellProps extends ViewProps {
	readonly index: number;
	readonly ref: RefObject<View | null>;
}

/**
 * FlashList repositions a recycled cell without moving it in the document, whose order Tab and
 * screen readers follow. This cell restores that order when scrolling pauses.
 */
export function ListCell({ index, ref, ...props }: ListCellProps) {
	useLayoutEffect(() => {
		const cell: unknown = ref.current;
		if (!(cell instanceof Element) || !cell.parentElement) return;
		cellIndices.set(cell, index);
		unsortedContainers.add(cell.parentElement);
		scheduleSort();
		// A new first row means changed data, which need not wait for a pause.
		if (index === 0) queueMicrotask(scheduleSort.flush);
	}, [index, ref]);
	return <View ref={ref} {...props} />;
}
