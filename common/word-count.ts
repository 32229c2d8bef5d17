/** Han ideographs and kana: word processors count each character as one word. */
const IDEOGRAPH = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;
const UNSPACED_LETTER = /[\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}]/u;
const LETTER = /[\p{L}\p{N}]/u;
const SEPARATOR = /[\s|—…\u200b\u3001-\u3003，．！？：；]/u;

/** Mean code points per word in unspaced alphabets, which need a dictionary to segment. */
const UNSPACED_WORD_LENGTH = 4;

type CharacterClass = 'separator' | 'ideograph' | 'unspaced' | 'letter' | 'symbol';

const classByCodePoint = new Map<number, CharacterClass>();

function classifyCharacter(character: string): CharacterClass {
	if (SEPARATOR.test(character)) return 'separator';
	if (IDEOGRAPH.test(character)) return 'ideograph';
	if (UNSPACED_LETTER.test(character)) return 'unspaced';
	return LETTER.test(character) ? 'letter' : 'symbol';
}

const ASCII_CLASSES = Array.from({ length: 0x80 }, (_, codePoint) =>
	classifyCharacter(String.fromCharCode(codePoint)),
);

function getCharacterClass(codePoint: number): CharacterClass {
	let characterClass =
		codePoint < 0x80 ? ASCII_CLASSES[codePoint] : classByCodePoint.get(codePoint);
	if (characterClass === undefined) {
		characterClass = classifyCharacter(String.fromCodePoint(codePoint));
		classByCodePoint.set(codePoint, characterClass);
	}
	return characterClass;
}

/**
 * Counts the words in `text`. Symbols neither start nor end a word, so Markdown marks are not
 * counted and "don't" is one word. Thai, Lao, Khmer and Burmese are estimated from their length.
 */
export function countWords(text: string): number {
	let wordCount = 0;
	let unspacedLength = 0;
	let isInsideWord = false;
	for (let index = 0; index < text.length; index += 1) {
		const codePoint = text.codePointAt(index) ?? 0;
		if (codePoint > 0xffff) index += 1;
		const characterClass = getCharacterClass(codePoint);
		if (characterClass === 'symbol') continue;
		const startsWord =
			characterClass === 'ideograph' ||
			(characterClass === 'letter' && !isInsideWord) ||
			(characterClass === 'unspaced' && unspacedLength % UNSPACED_WORD_LENGTH === 0);
		if (startsWord) wordCount += 1;
		isInsideWord = characterClass === 'letter';
		unspacedLength = characterClass === 'unspaced' ? unspacedLength + 1 : 0;
	}
	return wordCount;
}
