import { useEffectEvent, useLayoutEffect } from 'react';

import type { HardwareKeysProps } from './hardware-keys';

export function HardwareKeys({ onKey }: HardwareKeysProps) {
	const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
		if (!(event.ctrlKey || event.metaKey || event.altKey || event.repeat)) onKey(event.key);
	});
	useLayoutEffect(() => {
		document.addEventListener('keydown', handleKeyDown);
		return () => document.removeEventListener('keydown', handleKeyDown);
	}, []);
	return null;
}
