import { useEffect, useRef } from 'react';

/** The pane is focusable only meanwhile: else a click on its text would stop keyboard scrolling. */
function focusPane(pane: HTMLElement): void {
	pane.tabIndex = -1;
	pane.focus({ preventScroll: true });
	for (const type of ['blur', 'pointerdown'])
		pane.addEventListener(type, () => pane.removeAttribute('tabindex'), { once: true });
}

/** An opened pane takes focus, and a pane that is uncovered gets it back where it last was. */
export function usePaneFocus(paneId: string, isTop: boolean): void {
	const lastFocused = useRef<EventTarget>(null);
	useEffect(() => {
		const pane = document.getElementById(paneId);
		const recordFocus = ({ target }: FocusEvent) => (lastFocused.current = target);
		pane?.addEventListener('focusin', recordFocus);
		return () => pane?.removeEventListener('focusin', recordFocus);
	}, [paneId]);

	useEffect(() => {
		const pane = document.getElementById(paneId);
		const { activeElement } = document;
		if (!pane || !isTop || pane.contains(activeElement)) return;
		if (activeElement?.closest('nav, [aria-modal]')) return;
		if (lastFocused.current instanceof HTMLElement)
			lastFocused.current.focus({ preventScroll: true });
		// At launch the only pane leaves focus at the start of the document.
		if (pane.previousSibling && !pane.contains(document.activeElement)) focusPane(pane);
	}, [paneId, isTop]);
}
