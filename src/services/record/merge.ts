import type { FieldVersion, RecordState, TextVersion } from '@/types/record';

import { compareVersions, includesVersion, isDeleted } from './record-state';

function mergeByKey<Value>(
	left: Readonly<Record<string, Value>>,
	right: Readonly<Record<string, Value>>,
	selectValue: (leftValue: Value, rightValue: Value) => Value,
): Record<string, Value> {
	const result = { ...left, ...right };
	for (const [key, leftValue] of Object.entries(left)) {
		result[key] = selectValue(leftValue, right[key] ?? leftValue);
	}
	return result;
}

function selectNewerField(left: FieldVersion, right: FieldVersion): FieldVersion {
	const order = compareVersions(left, right);
	if (order !== 0) return order > 0 ? left : right;
	// A purge drops field counters, so one version can be issued twice with different values.
	return JSON.stringify(left.value) >= JSON.stringify(right.value) ? left : right;
}

/** True if `state` has seen `version` and has since replaced or purged it. */
function hasDiscarded(state: RecordState, version: TextVersion): boolean {
	return (
		includesVersion(state.vector, version) &&
		state.texts.every((held) => compareVersions(held, version) !== 0)
	);
}

/** Combines two states of one record. Concurrent texts are all kept; each field takes its newer value. */
export function mergeRecords(local: RecordState, incoming: RecordState): RecordState {
	const merged: RecordState = {
		...local,
		...incoming,
		vector: mergeByKey(local.vector, incoming.vector, Math.max),
		deletedVector: mergeByKey(local.deletedVector, incoming.deletedVector, Math.max),
		fields: mergeByKey(local.fields, incoming.fields, selectNewerField),
		texts: local.texts
			.filter((version) => !hasDiscarded(incoming, version))
			.concat(incoming.texts.filter((version) => !includesVersion(local.vector, version)))
			.sort(compareVersions),
	};
	if (merged.texts.length > 0) return merged;
	// One side is a tombstone. If an added photo has revived the entry, the other side's text stays.
	const survivor = incoming.texts.length > 0 ? incoming : local;
	return isDeleted(merged) ? { ...merged, fields: {} } : { ...merged, texts: survivor.texts };
}
