import { expect, it } from 'vitest';

import { openTestJournal } from '../../../test/support/journal';
import { drawPrompt } from './prompt-deck';
import { PROMPTS } from './prompt-texts';

it('shows every text once, with at least 200 questions, before any repeats', async () => {
	const journal = await openTestJournal();
	const drawCycle = () => Promise.all(PROMPTS.map(() => drawPrompt(journal)));
	const [firstCycle, secondCycle] = [await drawCycle(), await drawCycle()];
	for (const cycle of [firstCycle, secondCycle]) {
		expect(new Set(cycle.map(({ text }) => text)).size).toBe(PROMPTS.length);
	}
	expect(secondCycle).not.toEqual(firstCycle);
	expect(firstCycle.filter(({ kind }) => kind === 'question').length).toBeGreaterThanOrEqual(200);
});
