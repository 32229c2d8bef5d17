import type { Block } from './blocks';
import type { Span } from './spans';

const LETTER = /\p{L}/u;
/** Hebrew, Arabic, Syriac, Thaana and N'Ko, and the Hebrew and Arabic presentation forms. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Keeps right-to-left `text` from reordering the left-to-right line that it is joined into. */
export function isolateDirection(text: string): string {
	return RIGHT_TO_LEFT_LETTER.test(text) ? LEFT_TO_RIGHT_MARK + text + LEFT_TO_RIGHT_MARK : text;
}

/** The first letter decides, as it does for `dir="auto"` in HTML. */
export function isRightToLeftText(spans: readonly Pick<Span, 'text'>[]): boolean {
	for (const span of spans) {
		const letter = LETTER.exec(span.text)?.[0];
		if (letter) return RIGHT_TO_LEFT_LETTER.test(letter);
	}
	return false;
}

/** A container takes the direction of its first text. */
export function isRightToLeftBlock(block: Block | undefined): boolean {
	if (!block) return false;
	if ('blocks' in block) return isRightToLeftBlock(block.blocks[0]);
	if ('items' in block) return isRightToLeftBlock(block.items[0]?.blocks[0]);
	if ('rows' in block)
		return isRightToLeftText(block.rows[0]?.flatMap((cell) => cell.spans) ?? []);
	return 'spans' in block && isRightToLeftText(block.spans);
}
