// Scripts written without spaces: Thai, Lao, Tibetan, Myanmar, Khmer, kana, Han, and Hangul,
// whose particles attach to the word.
const UNSPACED = String.raw`\u0e01-\u0eff\u0f40-\u0fbc\u1000-\u1049\u1050-\u109f\u1100-\u11ff\u1780-\u17d3\u3005-\u3007\u3041-\u309f\u30a1-\u30fa\u30fc-\u30ff\u3131-\u318e\u3400-\u9fff\uac00-\ud7a3\uf900-\ufaff\uff66-\uff9f\u{20000}-\u{323af}`;
// The ASCII symbols here are also the `tokenchars` of the FTS5 table.
const TOKEN_PATTERN = new RegExp(
	String.raw`(?:[a-zA-Z0-9]+|(?![${UNSPACED}\0-\x7f])[\p{L}\p{N}\p{M}])+|([${UNSPACED}]+)|[#@%&]|(?![\x60 ])\p{S}`,
	'gu',
);
const ASCII_TOKEN_PATTERN = /[a-z0-9]+|[#@%&$+=<>^~|]/gi;
const NON_ASCII_PATTERN = /[^\0-\x7f]/;
// Latin, Greek and Cyrillic accents; Hebrew and Arabic vowel points; emoji variants and skin tones.
const IGNORED_PATTERN =
	/[\u0300-\u036f]|[\u0591-\u05bd]|[\u05bf-\u05c2]|[\u064b-\u065f]|\u0640|[\ufe00-\ufe0f]|[\u{1f3fb}-\u{1f3ff}]/gu;
const LETTER_FOLDS: Readonly<Record<string, string>> = {
	ß: 'ss',
	æ: 'ae',
	œ: 'oe',
	ø: 'o',
	ł: 'l',
	đ: 'd',
	ð: 'd',
	þ: 'th',
	ı: 'i',
	ς: 'σ',
	ʼ: ' ',
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');
const UNSPACED_PATTERN = new RegExp(`^[${UNSPACED}]`, 'u');

export function isAscii(text: string): boolean {
	return !NON_ASCII_PATTERN.test(text);
}

/** Removes the differences that search ignores: case, accents, width and composition. */
export function foldText(text: string): string {
	if (isAscii(text)) return text.toLowerCase();
	return text
		.normalize('NFKD')
		.toLowerCase()
		.replace(IGNORED_PATTERN, '')
		.replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDS[letter] ?? letter)
		.normalize('NFC');
}

/** Splits folded text into words, runs of an unspaced script, and single symbols. */
export function splitWords(foldedText: string): string[] {
	return foldedText.match(isAscii(foldedText) ? ASCII_TOKEN_PATTERN : TOKEN_PATTERN) ?? [];
}

export function isUnspaced(word: string): boolean {
	return word.charCodeAt(0) > 0x7f && UNSPACED_PATTERN.test(word);
}

/** A token for each character: with its successor, or alone at the end. `東京都` gives `東京 京都 都`. */
export function toBigrams(run: string): string[] {
	return [...run].map(
		(character, index, characters) => character + (characters[index + 1] ?? ''),
	);
}

/** The space-separated tokens that FTS5 indexes for `text`. */
export function toIndexTokens(text: string): string {
	return text
		.split('\n')
		.map((line) =>
			// FTS5 itself folds and splits ASCII, once each symbol stands alone.
			isAscii(line)
				? line.replace(/[#@%&$+=<>^~|]/g, ' $& ').replaceAll('\0', ' ')
				: splitWords(foldText(line))
						.map((word) => (isUnspaced(word) ? toBigrams(word).join(' ') : word))
						.join(' '),
		)
		.join(' ');
}

// Filters are indexed as tokens too, so FTS5 intersects them with the words. They begin with a
// private-use character, which `splitWords` never returns.
export const STARRED_TOKEN = '\ue000';

export function toTagToken(tag: string): string {
	return `\ue001${tag.replace(/[^a-z0-9\x80-\uffff]/g, (character) => String.fromCharCode(0xe100 + character.charCodeAt(0)))}`;
}
