import type { FieldGroup, FieldVersion, PackedState, RecordState } from '@/types/record';

type NamedField = readonly [name: string, field: FieldVersion];

/** `writerId`, `counter` and `value`. */
const KNOWN_KEY_COUNT = 3;

/** A field with keys that this version does not know stays alone, and so keeps them. */
function getGroupKey([name, field]: NamedField): string {
	const isGroupable = Object.keys(field).length === KNOWN_KEY_COUNT;
	return isGroupable ? `${field.counter} ${field.writerId}` : `name ${name}`;
}

/** The JSON that is stored and synced. A version is longer than most values, so each is written once. */
export function encodeState(state: RecordState): string {
	const groups = new Map<string, [NamedField, ...NamedField[]]>();
	for (const namedField of Object.entries(state.fields)) {
		const groupKey = getGroupKey(namedField);
		const namedFields = groups.get(groupKey);
		if (namedFields) namedFields.push(namedField);
		else groups.set(groupKey, [namedField]);
	}

	const fields: Record<string, FieldVersion> = {};
	const fieldGroups: FieldGroup[] = [];
	for (const namedFields of groups.values()) {
		const [[firstName, firstField]] = namedFields;
		if (namedFields.length === 1) {
			fields[firstName] = firstField;
			continue;
		}
		const values = Object.fromEntries(namedFields.map(([name, { value }]) => [name, value]));
		fieldGroups.push({ writerId: firstField.writerId, counter: firstField.counter, values });
	}
	return JSON.stringify({ ...state, fields, fieldGroups } satisfies PackedState);
}

export function unpackState({ fieldGroups = [], ...state }: PackedState): RecordState {
	const fields: Record<string, FieldVersion> = {};
	for (const { writerId, counter, values } of fieldGroups) {
		for (const name of Object.keys(values))
			fields[name] = { writerId, counter, value: values[name] };
	}
	state.fields = Object.assign(fields, state.fields);
	return state;
}

/** For JSON that `encodeState` wrote or that has been validated. */
export function decodeState(json: string): RecordState {
	return unpackState(JSON.parse(json));
}
