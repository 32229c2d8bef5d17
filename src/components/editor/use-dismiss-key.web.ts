import { useEffect, useEffectEvent } from 'react';

export function useDismissKey(onDismiss: () => void): void {
	const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
		// An open sheet or an input method takes Escape first.
		const isTaken = event.isComposing || document.querySelector('[aria-modal]') !== null;
		if (!event.repeat && !isTaken) onDismiss();
	});
	useEffect(() => {
		const listener = (event: KeyboardEvent) => event.key === 'Escape' && handleKeyDown(event);
		document.addEventListener('keydown', listener);
		return () => document.removeEventListener('keydown', listener);
	}, []);
}
