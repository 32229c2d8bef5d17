import { z } from 'zod';

import { defineDeviceValue, getDeviceValue, writeDeviceValue } from '../device-values';
import type { Journal } from '../journal';

export interface Prompt {
	readonly id: string;
	readonly kind: 'quote' | 'question';
	readonly text: string;
}

export const IS_PROMPT_CARD_SHOWN = defineDeviceValue('prompt-card', z.boolean(), true);
const SHOWN_PROMPT_IDS = defineDeviceValue('shown-prompts', z.array(z.string()), []);

/** Picks a random prompt. None repeats, also across launches, until all have been shown. */
export async function drawPrompt(journal: Journal): Promise<Prompt> {
	const { PROMPTS } = await import('./prompt-texts');
	return journal.database.write(async (transaction) => {
		const shownIds = await getDeviceValue(journal, SHOWN_PROMPT_IDS);
		const unshown = PROMPTS.filter(({ id }) => !shownIds.includes(id));
		const isNewCycle = unshown.length === 0;
		const candidates = isNewCycle
			? PROMPTS.filter(({ id }) => id !== shownIds.at(-1))
			: unshown;
		const prompt = candidates[Math.floor(Math.random() * candidates.length)];
		if (!prompt) throw new Error('PROMPTS must hold at least two prompts');
		const nextIds = isNewCycle ? [prompt.id] : [...shownIds, prompt.id];
		writeDeviceValue(journal, transaction, SHOWN_PROMPT_IDS, nextIds);
		return prompt;
	});
}
