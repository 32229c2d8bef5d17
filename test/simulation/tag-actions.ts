import { replaceTag, undoTagReplacement } from '@/services/tag/tag-replacement';

import type { SimulatedDevice } from './device';
import type { Environment } from './environment';

/** Renames `tag` throughout the device's journal, and sometimes undoes that at once. */
export async function renameTag(
	{ random, oracle, countEvent, violations }: Environment,
	device: SimulatedDevice,
	tag: string,
) {
	const listTaggedEntries = async (name: string) =>
		(await device.listEntries()).filter(({ deleted, tags }) => !deleted && tags.includes(name));
	const entries = await listTaggedEntries(tag);
	const newTag = oracle.createTag();
	const replacement = await replaceTag(device.journal, tag, newTag);
	// The oracle cannot order a manual tag's return against its removal on another device.
	const isUndone =
		entries.every(({ manualTags }) => !manualTags.includes(tag)) && random.getBoolean(0.25);
	if (isUndone) await undoTagReplacement(device.journal, replacement);
	countEvent(isUndone ? 'undone tag renames' : 'tag renames');

	const [keptTag, droppedTag] = isUndone ? [tag, newTag] : [newTag, tag];
	for (const { id, manualTags } of entries) {
		if (manualTags.includes(tag)) {
			oracle.setTag(id, true, keptTag);
			oracle.setTag(id, false, droppedTag);
		} else oracle.recordRewrite(id, []);
	}
	const keptCount = (await listTaggedEntries(keptTag)).length;
	if (keptCount !== entries.length || (await listTaggedEntries(droppedTag)).length > 0)
		violations.push(`incomplete rename of ${tag}`);
}
