import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { toggleBold, toggleItalic } from './emphasis';
import { continueList, toggleHeading, toggleList } from './line-prefix';
import { toggleLink } from './link';
import { applyTextEdit, computeTextEdit, insertBlock } from './text-edit';
import { createUndoHistory } from './undo-history';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 500 };

/** Runs `command` on text in which `|` marks the caret or `«…»` the selection. */
function runCommand(command, markedText) {
	const normalized = markedText.replace('|', '«»');
	const text = normalized.replace(/[«»]/g, '');
	const edit = command(text, {
		start: normalized.indexOf('«'),
		end: normalized.indexOf('»') - 1,
	});
	if (!edit) return null;
	const result = applyTextEdit(text, edit);
	const { start, end } = edit.selection;
	return `${result.slice(0, start)}«${result.slice(start, end)}»${result.slice(end)}`.replace(
		'«»',
		'|',
	);
}

describe('commands that toggle', () => {
	test.each([
		[toggleBold, 'a «good» day', 'a **«good»** day'],
		[toggleBold, 'a go|od day', 'a **go|od** day'],
		[toggleBold, 'a |', 'a **|**'],
		[toggleBold, '*«good»*', '***«good»***'],
		[toggleBold, '- «one\n\n- two»', '- **«one**\n\n- **two»**'],
		[toggleItalic, '«東京»に', '*«東京»*に'],
		[toggleItalic, '**«good»**', '***«good»***'],
		[toggleItalic, '**|**', '***|***'],
		[toggleItalic, '«2 * 3»', '*«2 * 3»*'],
		[toggleHeading, 'one\nTi|tle', 'one\n# Ti|tle'],
		[toggleHeading, '|', '# |'],
		[toggleHeading, '|\nnext', '# |\nnext'],
		[toggleHeading, '#tag|', '# #tag|'],
		[toggleList, '«one\n\ntwo\n»three', '- «one\n\n- two\n»three'],
		[toggleList, '> quo|te', '> - quo|te'],
	])('%o turns %j into %j and back', (command, input, expected) => {
		expect(runCommand(command, input)).toBe(expected);
		expect(runCommand(command, expected)).toBe(input);
	});

	test.each([
		[toggleBold, 'a« good »day', 'a **«good»** day'],
		[toggleBold, '«**good**»', '«good»'],
		[toggleBold, '«**a** b **c**»', '**«a b c»**'],
		[toggleBold, '**good|**', '**good**|'],
		[toggleBold, '**good |**', '**good** |'],
		[toggleItalic, '* *good|*', '* *good*|'],
		[toggleHeading, '### Ti|tle', 'Ti|tle'],
		[toggleHeading, '- it|em', '# it|em'],
		[toggleList, '«1. one\ntwo»', '1. «one\n- two»'],
		[toggleList, '- [x] do|ne', 'do|ne'],
		[toggleLink, 'see «this »', 'see [this](«https://») '],
		[toggleLink, 'see [this](«https://»)', 'see «this»'],
		[toggleLink, '«https://example.org»', '[|](https://example.org)'],
		[toggleLink, '|', '[|](https://)'],
		[toggleLink, '[a|](https://example.org/a_(b))', '«a»'],
		[toggleLink, '[a](https://example.org)|', '[a](https://example.org)[|](https://)'],
	])('%o turns %j into %j', (command, input, expected) => {
		expect(runCommand(command, input)).toBe(expected);
	});

	test('keep every letter and return a selection inside the text', () => {
		const textArbitrary = fc.string({ unit: fc.constantFrom(...'ab東 \n*#->') });
		const commandArbitrary = fc.constantFrom(
			toggleBold,
			toggleItalic,
			toggleHeading,
			toggleList,
		);
		fc.assert(
			fc.property(
				textArbitrary,
				fc.nat(),
				fc.nat(),
				commandArbitrary,
				(text, first, second, command) => {
					const [start, end] = [first, second]
						.map((offset) => offset % (text.length + 1))
						.sort((a, b) => a - b);
					const edit = command(text, { start, end });
					fc.pre(edit !== null);
					const result = applyTextEdit(text, edit);
					expect(result.replace(/\P{L}/gu, '')).toBe(text.replace(/\P{L}/gu, ''));
					expect(edit.selection.start).toBeGreaterThanOrEqual(0);
					expect(edit.selection.end).toBeGreaterThanOrEqual(edit.selection.start);
					expect(edit.selection.end).toBeLessThanOrEqual(result.length);
				},
			),
			PROPERTY_OPTIONS,
		);
	});
});

test.each([
	['- milk|', '- milk\n- |'],
	['* mi|lk', '* mi\n* |lk'],
	['9. nine|', '9. nine\n10. |'],
	['  1) one|', '  1) one\n  2) |'],
	['- [x] done|', '- [x] done\n- [ ] |'],
	['> - quoted|', '> - quoted\n> - |'],
	['- milk\n- |', '- milk\n\n|'],
	['- [ ] |', '|'],
	['- a\n  - |', '- a\n- |'],
	['plain|', null],
	['# Title|', null],
	['|- milk', null],
	['* * *|', null],
	['-5 degrees|', null],
	['```\n- code|', null],
])('Enter turns %j into %j', (input, expected) => {
	expect(runCommand(continueList, input)).toBe(expected);
});

test.each([
	['|', 'PHOTO\n\n|'],
	['a «good» day', 'a good day\n\nPHOTO\n\n|'],
	['one|\n\ntwo', 'one\n\nPHOTO\n\n|two'],
	['one\n\n|', 'one\n\nPHOTO\n\n|'],
])('insertBlock turns %j into %j', (input, expected) => {
	expect(runCommand((text, selection) => insertBlock(text, selection, 'PHOTO'), input)).toBe(
		expected,
	);
});

test('computeTextEdit reproduces the next text without splitting an emoji', () => {
	const textArbitrary = fc.string({ unit: fc.constantFrom('a', '\n', '😀', '😁', '🈀') });
	fc.assert(
		fc.property(textArbitrary, textArbitrary, (previousText, nextText) => {
			const edit = computeTextEdit(previousText, nextText);
			expect(applyTextEdit(previousText, edit)).toBe(nextText);
			expect(edit.replacement).not.toMatch(/\p{Cs}/u);
		}),
		PROPERTY_OPTIONS,
	);
});

test('the undo history groups keystrokes, and separates commands, pauses and deletions', () => {
	let time = 0;
	const history = createUndoHistory(() => time);
	history.recordChange('', 'h', 'typing');
	history.recordChange('h', 'hi', 'typing');
	history.recordChange('hi', '# hi', 'command');
	history.recordChange('# hi', '# hi!', 'typing');
	time = 5000;
	history.recordChange('# hi!', '# hi!!', 'typing');
	history.recordChange('# hi!!', '', 'typing');

	const steps = Array.from({ length: 6 }, () => history.popStep());
	expect(steps).toEqual(['# hi!!', '# hi!', '# hi', 'hi', '', undefined]);
});
