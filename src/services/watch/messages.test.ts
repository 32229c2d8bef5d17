import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import actions from '../../../test/fixtures/watch/actions.json';
import { openTestPhone } from '../../../test/support/watch';
import { loadEntry } from '../entry/entry-store';
import { parseAction } from './messages';

const validJson = JSON.stringify(actions.dictation);
const mutatedAction = fc
	.tuple(
		fc.uuid(),
		fc.dictionary(
			fc.constantFrom(...Object.keys(actions.dictation), '__proto__'),
			fc.oneof(
				fc.jsonValue(),
				fc.maxSafeInteger(),
				fc.string({ unit: 'binary' }),
				fc.array(fc.string()),
			),
			{ maxKeys: 2 },
		),
	)
	.map(([actionId, changes]) => ({ ...actions.dictation, actionId, ...changes }));

describe('parseAction', () => {
	it.each(['checkIn', 'dictation', 'quickEntry', 'lastPhoto'])('reads the %s fixture', (name) => {
		expect(parseAction(JSON.stringify(actions[name]))).toEqual({ action: actions[name] });
	});

	it('returns an action or a rejection for any input', () => {
		const splicedJson = fc
			.tuple(
				fc.nat(validJson.length),
				fc.nat(20),
				fc.string({ unit: 'binary', maxLength: 3 }),
			)
			.map(
				([index, count, text]) =>
					validJson.slice(0, index) + text + validJson.slice(index + count),
			);
		const input = fc.oneof(
			fc.anything(),
			fc.json(),
			splicedJson,
			mutatedAction.map((action) => JSON.stringify(action)),
		);
		const property = fc.property(input, (message) => {
			const result = parseAction(message);
			if ('reply' in result) expect(result.reply.status).toBe('rejected');
			else expect(parseAction(JSON.stringify(result.action))).toEqual(result);
		});
		fc.assert(property, { seed: 8, numRuns: 2000 });
	});

	it('accepts only actions that the journal can store', async () => {
		const { journal, sendAction } = await openTestPhone();
		const property = fc.asyncProperty(mutatedAction, async (action) => {
			const { status, actionId = '' } = await sendAction(action);
			expect(status).not.toBe('failed');
			expect((await loadEntry(journal, actionId)) !== null).toBe(status === 'saved');
		});
		await fc.assert(property, { seed: 8, numRuns: 150 });
	});

	it.each([
		['deep nesting', '['.repeat(300_000) + ']'.repeat(300_000)],
		['ten million characters', `"${'a'.repeat(10_000_000)}"`],
		[
			'text past the limit',
			JSON.stringify({ ...actions.dictation, text: 'a'.repeat(100_001) }),
		],
		['300,000 tags', JSON.stringify({ ...actions.dictation, tags: Array(300_000).fill(0) })],
	])('rejects %s', (_name, message) => {
		expect(parseAction(message).reply.status).toBe('rejected');
	});
});
