const TIMEOUT_MS = 30_000;

/**
 * For a shortcut that opens a text field: collects what is typed until that field takes the focus,
 * and inserts it there. An invisible textarea collects it, so dead keys and pasting work. Call the
 * returned function if the field will not open.
 */
export function captureTypeAhead(): () => void {
	const buffer = document.createElement('textarea');
	buffer.ariaLabel = 'Opening';
	buffer.tabIndex = -1;
	buffer.style.cssText = 'position: fixed; top: 0; opacity: 0; pointer-events: none';
	document.body.append(buffer);
	buffer.focus();

	const controller = new AbortController();
	const { signal } = controller;
	const timer = setTimeout(stopCapture, TIMEOUT_MS);

	function stopCapture(): void {
		controller.abort();
		clearTimeout(timer);
		buffer.remove();
	}

	function handleFocusChange(): void {
		const { activeElement } = document;
		if (signal.aborted || activeElement === buffer) return;
		// A dialog would take the focus back without end.
		if (activeElement?.closest('[aria-modal]')) return stopCapture();
		// A pane takes the focus while its page loads.
		if (!activeElement?.matches('input, textarea')) return buffer.focus();
		stopCapture();
		if (buffer.value) document.execCommand('insertText', false, buffer.value);
	}

	document.addEventListener('focusin', () => queueMicrotask(handleFocusChange), { signal });
	const stopIfEmpty = () => buffer.value || stopCapture();
	document.addEventListener('pointerdown', stopIfEmpty, { signal });
	buffer.addEventListener('keydown', ({ key }) => {
		if (key === 'Escape' || key === 'Tab') stopIfEmpty();
	});
	return stopCapture;
}
