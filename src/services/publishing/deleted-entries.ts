import { omit } from 'es-toolkit/object/omit';

import { getDeviceValue } from '../device-values';
import type { Journal } from '../journal';
import { isDeleted, isPurged } from '../record/record-state';
import { loadRecords } from '../record/record-store';
import { deleteRecord, listRecords } from '../record/record-type';
import { requestPageRemoval } from './known-pages';
import { KNOWN_PAGES, POST_DRAFTS, SOCIAL_POST, updateDeviceValue } from './sharing-values';

/**
 * Requests the removal of each deleted entry's page and drops its post draft. An entry that is
 * deleted for good also loses its links. `changedIds` limits the check to those entries.
 */
export async function releaseDeletedEntries(
	journal: Journal,
	changedIds?: ReadonlySet<string>,
): Promise<void> {
	const [pages, drafts, posts] = await Promise.all([
		getDeviceValue(journal, KNOWN_PAGES),
		getDeviceValue(journal, POST_DRAFTS),
		listRecords(journal, SOCIAL_POST),
	]);
	const sharedIds = [...pages, ...posts]
		.map(({ entryId }) => entryId)
		.concat(Object.keys(drafts))
		.filter((entryId) => changedIds?.has(entryId) ?? true);
	if (sharedIds.length === 0) return;
	const deletedRecords = [...(await loadRecords(journal, sharedIds)).values()].filter(
		({ state }) => isDeleted(state),
	);
	if (deletedRecords.length === 0) return;

	const deletedIds = deletedRecords.map(({ id }) => id);
	await requestPageRemoval(journal, deletedIds);
	await updateDeviceValue(journal, POST_DRAFTS, (stored) => omit(stored, deletedIds));
	const purgedIds = new Set(
		deletedRecords.filter(({ state }) => isPurged(state)).map(({ id }) => id),
	);
	for (const post of posts) if (purgedIds.has(post.entryId)) await deleteRecord(journal, post.id);
}
