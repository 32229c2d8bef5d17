import type { Journal } from '../journal';
import { isPurged, setFields } from '../record/record-state';
import { getAuthor, loadRecords, writeRecords } from '../record/record-store';

/**
 * Sets the boolean field `name` (the star or a manual tag) in one transaction. Returns the ids of
 * the entries that it changed: setting the opposite `value` on those is an exact undo.
 */
export function setEntryFlag(
	journal: Journal,
	entryIds: readonly string[],
	name: string,
	value: boolean,
): Promise<string[]> {
	return journal.database.write(async (transaction) => {
		const author = getAuthor(journal);
		const changes = [...(await loadRecords(journal, entryIds)).values()]
			.filter(
				({ state }) => !isPurged(state) && (state.fields[name]?.value === true) !== value,
			)
			.map((previous) => ({
				id: previous.id,
				previous,
				state: setFields(previous.state, author, { [name]: value, updatedAt: author.time }),
			}));
		await writeRecords(journal, transaction, changes);
		return changes.map(({ id }) => id);
	});
}
