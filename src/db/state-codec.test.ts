import fc from 'fast-check';
import { expect, it } from 'vitest';

import { decodeState, encodeState } from './state-codec';

const EMPTY_STATE = { kind: 'entry', vector: { a: 1 }, deletedVector: {}, texts: [] };

it('decodes every field with its own version, and keeps unknown keys', () => {
	const fieldArbitrary = fc.record(
		{
			writerId: fc.constantFrom('a', 'b', '1 a'),
			counter: fc.constantFrom(0, 1, 11),
			value: fc.oneof(fc.string(), fc.constant(null), fc.dictionary(fc.uuid(), fc.integer())),
			unknownKey: fc.nat(),
		},
		{ requiredKeys: ['writerId', 'counter', 'value'] },
	);
	const nameArbitrary = fc.string().map((name) => `tag:${name}`);
	const property = fc.property(fc.dictionary(nameArbitrary, fieldArbitrary), (fields) => {
		const state = { ...EMPTY_STATE, fields, unknownKey: [1] };
		expect(decodeState(encodeState(state))).toEqual(state);
	});
	fc.assert(property, { seed: 3, numRuns: 200 });
});

it('writes the version of fields that one edit set once', () => {
	const version = { writerId: 'writer', counter: 5 };
	const fields = { starred: { ...version, value: true }, steps: { ...version, value: 7 } };
	expect(JSON.parse(encodeState({ ...EMPTY_STATE, fields }))).toEqual({
		...EMPTY_STATE,
		fields: {},
		fieldGroups: [{ ...version, values: { starred: true, steps: 7 } }],
	});
});
