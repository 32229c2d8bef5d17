import type { Author, FieldVersion, RecordState, Version, VersionVector } from '@/types/record';

/** The counter of a value that the app filled in; any value set by the writer outranks it. */
const AUTOMATIC_COUNTER = 0;

export function createRecordState(kind: string): RecordState {
	return { kind, vector: {}, deletedVector: {}, texts: [], fields: {} };
}

export function compareVersions(left: Version, right: Version): number {
	return (
		left.counter - right.counter ||
		Number(left.writerId > right.writerId) - Number(left.writerId < right.writerId)
	);
}

export function includesVersion(vector: VersionVector, { writerId, counter }: Version): boolean {
	return (vector[writerId] ?? 0) >= counter;
}

/** A draft has never had text or a photo. It is neither listed nor synced. */
export function isDraft(state: RecordState): boolean {
	return Object.keys(state.vector).length === 0;
}

export function isDeleted(state: RecordState): boolean {
	return (
		!isDraft(state) &&
		Object.entries(state.vector).every(([writerId, counter]) =>
			includesVersion(state.deletedVector, { writerId, counter }),
		)
	);
}

/** True also after a restore from Trash or a revival. */
export function wasEverDeleted(state: RecordState): boolean {
	return Object.keys(state.deletedVector).length > 0;
}

export function isPurged(state: RecordState): boolean {
	return state.texts.length === 0 && isDeleted(state);
}

/** Counts a content edit, which revives the record if a delete has not seen it. */
export function advanceVector(state: RecordState, { writerId }: Author): RecordState {
	return { ...state, vector: { ...state.vector, [writerId]: (state.vector[writerId] ?? 0) + 1 } };
}

/** Writes `text` as a new version in place of `replacedVersions`. */
export function replaceText(
	state: RecordState,
	author: Author,
	text: string,
	replacedVersions: readonly Version[],
): RecordState {
	const { writerId } = author;
	const advanced = advanceVector(state, author);
	const texts = state.texts
		.filter((version) =>
			replacedVersions.every((replaced) => compareVersions(replaced, version) !== 0),
		)
		.concat({ writerId, counter: advanced.vector[writerId] ?? 1, text });
	return { ...advanced, texts: texts.sort(compareVersions) };
}

/** Sets `values` as the writer's own; `undefined` leaves a field as it is. */
export function setFields(
	state: RecordState,
	{ writerId, time }: Author,
	values: Readonly<Record<string, unknown>>,
): RecordState {
	const fields = { ...state.fields };
	for (const [name, value] of Object.entries(values)) {
		if (value === undefined) continue;
		fields[name] = {
			writerId,
			counter: Math.max(time, (fields[name]?.counter ?? 0) + 1),
			value,
		};
	}
	return { ...state, fields };
}

/** Sets only those of `values` that were never set; a removed (null) field stays removed. */
export function backfillFields(
	state: RecordState,
	{ writerId }: Author,
	values: Readonly<Record<string, unknown>>,
): RecordState {
	const added: Record<string, FieldVersion> = {};
	for (const [name, value] of Object.entries(values)) {
		if (value === undefined || state.fields[name]) continue;
		added[name] = { writerId, counter: AUTOMATIC_COUNTER, value };
	}
	return Object.keys(added).length === 0
		? state
		: { ...state, fields: { ...state.fields, ...added } };
}

export function isSetByWriter(state: RecordState, name: string): boolean {
	return (state.fields[name]?.counter ?? AUTOMATIC_COUNTER) !== AUTOMATIC_COUNTER;
}

export function markDeleted(state: RecordState): RecordState {
	return { ...state, deletedVector: state.vector };
}

/** The counters of a deleted record, without any of its content. */
export function toTombstone(state: RecordState): RecordState {
	return { ...markDeleted(state), texts: [], fields: {} };
}
