import { debounce } from 'es-toolkit/function/debounce';
import { useEffect, useMemo, useState } from 'react';

import type { Autosaver } from '@/services/editor/autosaver';
import { type MarkdownSummary, summarizeMarkdown } from '@common/markdown/summary';

const TYPING_PAUSE_MS = 300;

/** The editor's text at the last pause in typing, for work that is too slow for each keystroke. */
export function useSettledText(autosaver: Autosaver): string {
	const [text, setText] = useState(autosaver.getText);
	useEffect(() => {
		const updateText = debounce(() => setText(autosaver.getText()), TYPING_PAUSE_MS);
		const unsubscribe = autosaver.subscribe('text', updateText);
		return () => {
			unsubscribe();
			updateText.cancel();
		};
	}, [autosaver]);
	return text;
}

const latestSummaries = new WeakMap<Autosaver, { text: string; summary: MarkdownSummary }>();

/** The summary of the settled text. All parts of one editor share a single parse. */
export function useTextSummary(autosaver: Autosaver): MarkdownSummary {
	const text = useSettledText(autosaver);
	return useMemo(() => {
		const latest = latestSummaries.get(autosaver);
		const summary = latest?.text === text ? latest.summary : summarizeMarkdown(text);
		latestSummaries.set(autosaver, { text, summary });
		return summary;
	}, [autosaver, text]);
}
