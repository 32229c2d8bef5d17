import { useEffectEvent, useLayoutEffect } from 'react';

export function useDismissKey(onDismiss: () => void): void {
	const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
		// An open sheet or an input method takes Escape first.
		const isTaken = event.isComposing || document.querySelector('[aria-modal]') !== null;
		if (event.repeat || isTaken) return;
		// The global shortcut, which listens in the later phase, would also close the page.
		event.preventDefault();
		onDismiss();
	});
	// Listens from the commit in which the editor's field takes focus.
	useLayoutEffect(() => {
		const listener = (event: KeyboardEvent) => event.key === 'Escape' && handleKeyDown(event);
		document.addEventListener('keydown', listener, true);
		return () => document.removeEventListener('keydown', listener, true);
	}, []);
}
