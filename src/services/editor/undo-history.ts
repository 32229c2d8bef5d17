/** Keystrokes closer together than this form one undo step. */
const TYPING_PAUSE_MS = 1000;
const MAX_STEP_COUNT = 100;

export interface UndoHistory {
	/** Records that `previousText` became `nextText`. A command is always a step of its own. */
	recordChange(previousText: string, nextText: string, cause: 'typing' | 'command'): void;
	/** Removes the latest step and returns the text before it, or undefined if there is none. */
	popStep(): string | undefined;
}

/** Creates the undo stack for phones, whose text fields lose theirs when code sets the text. */
export function createUndoHistory(getTime: () => number = Date.now): UndoHistory {
	const steps: string[] = [];
	let lastKeystrokeTime = -Infinity;
	return {
		recordChange(previousText, nextText, cause) {
			const time = getTime();
			// An emoji is two code units; a larger change is a paste or a deleted selection.
			const isKeystroke =
				cause === 'typing' && Math.abs(nextText.length - previousText.length) <= 2;
			if (!isKeystroke || time - lastKeystrokeTime > TYPING_PAUSE_MS)
				steps.push(previousText);
			if (steps.length > MAX_STEP_COUNT) steps.shift();
			lastKeystrokeTime = isKeystroke ? time : -Infinity;
		},
		popStep() {
			lastKeystrokeTime = -Infinity;
			return steps.pop();
		},
	};
}
