import { useEffect, useEffectEvent } from 'react';

const KEY_STEPS: Readonly<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

export function useArrowKeys(onStep: (step: number) => void): void {
	const handleKey = useEffectEvent(({ key, altKey, metaKey }: KeyboardEvent) => {
		const step = KEY_STEPS[key];
		if (step && !altKey && !metaKey) onStep(step);
	});
	useEffect(() => {
		const controller = new AbortController();
		window.addEventListener('keydown', (event) => handleKey(event), {
			capture: true,
			signal: controller.signal,
		});
		return () => controller.abort();
	}, []);
}
