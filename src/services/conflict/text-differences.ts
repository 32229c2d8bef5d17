import { diffLines, diffWordsWithSpace } from 'diff';

const DIFF_TIMEOUT_MS = 250;

export interface DiffSegment {
	readonly text: string;
	/** The version that it was compared with lacks this text. */
	readonly isDifferent: boolean;
}

/** Splits `text` into segments: by word, or by line if two long texts have little in common. */
export function markDifferences(text: string, otherText: string): DiffSegment[] {
	const options = { timeout: DIFF_TIMEOUT_MS };
	const changes =
		diffWordsWithSpace(otherText, text, options) ?? diffLines(otherText, text, options);
	if (!changes) return [{ text, isDifferent: true }];

	const ownChanges = changes.filter(({ removed }) => !removed);
	const segments: DiffSegment[] = [];
	for (const [index, { value, added }] of ownChanges.entries()) {
		const previous = segments.at(-1);
		// A space between two changed words belongs to the change.
		const isGap = /^ +$/.test(value) && previous?.isDifferent && ownChanges[index + 1]?.added;
		const isDifferent = Boolean(added || isGap);
		if (previous?.isDifferent === isDifferent)
			segments.splice(-1, 1, { text: previous.text + value, isDifferent });
		else segments.push({ text: value, isDifferent });
	}
	return segments;
}
