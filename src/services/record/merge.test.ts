import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { mergeRecords } from './merge';
import {
	advanceVector,
	backfillFields,
	createRecordState,
	isDeleted,
	markDeleted,
	replaceText,
	setFields,
	toTombstone,
} from './record-state';

const first = { writerId: 'first', time: 100 };
const second = { writerId: 'second', time: 200 };
const base = replaceText(createRecordState('entry'), first, 'base', []);
const editText = (state, author, text) => replaceText(state, author, text, state.texts);
const getTexts = (state) => state.texts.map(({ text }) => text).sort();

describe('mergeRecords', () => {
	it('replaces a version that the other side has seen', () => {
		expect(getTexts(mergeRecords(base, editText(base, second, 'newer')))).toEqual(['newer']);
	});

	it('keeps both concurrent texts', () => {
		const merged = mergeRecords(editText(base, first, 'left'), editText(base, second, 'right'));
		expect(getTexts(merged)).toEqual(['left', 'right']);
	});

	it('combines a field change with a concurrent text edit', () => {
		const merged = mergeRecords(
			setFields(base, first, { starred: true }),
			editText(base, second, 'edited'),
		);
		expect([getTexts(merged), merged.fields.starred.value]).toEqual([['edited'], true]);
	});

	it('prefers a value set by the writer to a later automatic value', () => {
		const merged = mergeRecords(
			setFields(base, first, { steps: null }),
			backfillFields(base, second, { steps: 5 }),
		);
		expect(merged.fields.steps.value).toBeNull();
	});

	it('revives a deleted record for an unseen edit, but not for a field change', () => {
		expect(isDeleted(mergeRecords(markDeleted(base), editText(base, second, 'edited')))).toBe(
			false,
		);
		expect(
			isDeleted(mergeRecords(markDeleted(base), setFields(base, second, { starred: true }))),
		).toBe(true);
	});

	it('retains the text when a photo revives a purged record', () => {
		expect(getTexts(mergeRecords(advanceVector(base, second), toTombstone(base)))).toEqual([
			'base',
		]);
	});

	it('is commutative, associative and idempotent', () => {
		const replicaIndex = fc.nat(2);
		const operation = fc.tuple(
			fc.constantFrom('edit', 'field', 'delete', 'merge'),
			replicaIndex,
			replicaIndex,
			fc.nat(9),
		);
		const property = fc.property(
			fc.array(operation, { maxLength: 30, size: 'max' }),
			(operations) => {
				const replicas = [base, base, base];
				for (const [name, index, otherIndex, time] of operations) {
					const author = { writerId: `writer${index}`, time };
					const state = replicas[index];
					replicas[index] = {
						edit: editText(state, author, `text ${time}`),
						field: setFields(state, author, { steps: otherIndex }),
						delete: markDeleted(state),
						merge: mergeRecords(state, replicas[otherIndex]),
					}[name];
				}
				const [left, middle, right] = replicas;
				expect(mergeRecords(left, left)).toEqual(left);
				expect(mergeRecords(left, middle)).toEqual(mergeRecords(middle, left));
				expect(mergeRecords(mergeRecords(left, middle), right)).toEqual(
					mergeRecords(left, mergeRecords(middle, right)),
				);
			},
		);
		fc.assert(property, { seed: 1, numRuns: 300 });
	});
});
