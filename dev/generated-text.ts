import { xoroshiro128plus } from 'pure-rand';

/** Returns floats in [0, 1). */
export type Random = () => number;

const VOCABULARY_SIZE = 30_000;
const FREQUENT_WORDS =
	`the and I to a of it was in we that my for on with at had but so today not after home
	time day went back morning good long walk evening work rain friend coffee garden train dinner don't holiday`.split(
		/\s+/,
	);
const SYLLABLES = [...'bcdfghklmnprstvw', 'th', 'st', 'br', 'sh'].flatMap((onset) =>
	['a', 'en', 'i', 'or', 'u', 'al', 'e'].map((rhyme) => onset + rhyme),
);
const FOREIGN_SENTENCES = [
	'東京の朝は静かだった。',
	'那只猫又来了。',
	'เย็นนี้หุงข้าวเอง',
	'Москва встретила снегом.',
	'Le café fermait tôt.',
	'Cake and candles🎉',
];

export function createSeededRandom(seed: number): Random {
	const generator = xoroshiro128plus(seed);
	generator.unsafeJump?.();
	return () => (generator.unsafeNext() >>> 0) / 2 ** 32;
}

/** The word of frequency `rank`, where 0 is the most frequent. */
export function getWord(rank: number): string {
	const frequentWord = FREQUENT_WORDS[rank];
	if (frequentWord) return frequentWord;
	let word = '';
	for (let rest = rank; rest > 0; rest = Math.floor(rest / SYLLABLES.length))
		word += SYLLABLES[rest % SYLLABLES.length];
	return word;
}

/** A rank below `size` with probability close to 1 / rank, as in natural language. */
export function sampleRank(random: Random, size: number): number {
	return Math.floor((size + 1) ** random()) - 1;
}

function createSentence(random: Random): string {
	const words = Array.from({ length: 4 + Math.floor(random() * 16) }, () => {
		const word = getWord(sampleRank(random, VOCABULARY_SIZE));
		return random() < 0.01 ? `**${word}**` : word;
	});
	return `${words.join(' ').replace(/^./, (letter) => letter.toUpperCase())}.`;
}

/** Markdown of `length` characters: paragraphs, some headings and lists, and a little of other scripts. */
export function createMarkdownText(random: Random, length: number): string {
	let text =
		random() < 0.05
			? `${FOREIGN_SENTENCES[Math.floor(random() * FOREIGN_SENTENCES.length)]} `
			: '';
	while (text.length < length) {
		const roll = random();
		if (roll < 0.02) text += `\n\n## ${createSentence(random)}\n\n`;
		else if (roll < 0.05)
			text += `\n\n- ${createSentence(random)}\n- ${createSentence(random)}\n\n`;
		else text += createSentence(random) + (roll < 0.3 ? '\n\n' : ' ');
	}
	return text.slice(0, length);
}
