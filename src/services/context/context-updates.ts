// Pure changes to an entry's context. Pass them to `updateEntries`.
import type { Coordinates } from '@/types/geography';
import type { RecordState } from '@/types/record';

import { type EntryFields, INVALIDATED_VALUE } from '../entry/entry-fields';
import { backfillEntryFields, setEntryFields } from '../entry/entry-updates';
import { readEntryContent } from '../entry/read-entry';
import { setFields } from '../record/record-state';
import type { RecordUpdate } from '../record/record-store';
import type { ContextItem } from './context-settings';

type DerivedItem = 'place' | 'weather';

/** True if `item` was never set or is invalidated; false if it has a value or was removed. */
export function isItemMissing({ fields }: RecordState, item: DerivedItem): boolean {
	return !fields[item] || fields[item].value === INVALIDATED_VALUE;
}

/** Stores a value that was looked up for `sourceState`, unless its time or coordinates have changed since. */
export function fillDerivedItem<Item extends DerivedItem>(
	sourceState: RecordState,
	item: Item,
	value: EntryFields[Item],
): RecordUpdate {
	const getLookupKey = (state: RecordState) => {
		const { createdAt, context } = readEntryContent(state);
		return [context.lat, context.lng, item === 'weather' && createdAt].join();
	};
	return (state, author) => {
		if (!isItemMissing(state, item) || getLookupKey(state) !== getLookupKey(sourceState))
			return state;
		return state.fields[item]
			? setFields(state, author, { [item]: value })
			: backfillEntryFields({ [item]: value })(state, author);
	};
}

/**
 * Moves the entry. Typical weather, and the place name unless `place` is given, are invalidated:
 * call `queueContextCompletion` afterwards to look them up again.
 */
export function setEntryLocation(
	{ lat, lng }: Coordinates,
	place?: EntryFields['place'],
): RecordUpdate {
	return (state, author) =>
		setFields(setEntryFields({ coordinates: { lat, lng } })(state, author), author, {
			place: place ?? INVALIDATED_VALUE,
			weather:
				readEntryContent(state).context.weatherSource === 'climate'
					? INVALIDATED_VALUE
					: undefined,
		});
}

/** Removing the place removes its coordinates too. */
export function removeContextItem(item: ContextItem): RecordUpdate {
	return setEntryFields({ [item]: null, ...(item === 'place' && { coordinates: null }) });
}
