import type { Prompt } from './prompt-deck';
import { QUESTIONS } from './questions';
import { QUOTES } from './quotes';

/** An id holds the text's index, so a new text goes at the end of its list. */
function toPrompts(kind: Prompt['kind'], texts: readonly string[]): Prompt[] {
	return texts.map((text, index) => ({ id: `${kind}-${index}`, kind, text }));
}

export const PROMPTS = [...toPrompts('question', QUESTIONS), ...toPrompts('quote', QUOTES)];
