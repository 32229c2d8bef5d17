import { useQuery } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';

import type { BiometricKind } from '@/platform/biometrics/types';
import type { JournalLock } from '@/services/lock/journal-lock';
import { useLockStore } from '@/stores/lock-store';

import { useAdapters } from './use-runtime';

export function useLock(): JournalLock {
	const lock = useLockStore((state) => state.lock);
	if (!lock) throw new Error('useLock was called before startLocking');
	return lock;
}

/** The seconds left of a lockout, read at each render; renders again while they count down. */
export function useLockoutSeconds(): number {
	const lockoutMs = useLock().getLockoutMs();
	const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
	useEffect(() => {
		if (lockoutMs === 0) return;
		const timer = setTimeout(requestRender, (lockoutMs % 1000) + 1);
		return () => clearTimeout(timer);
	});
	return Math.ceil(lockoutMs / 1000);
}

export function useBiometricKind(): BiometricKind | null {
	const { biometrics } = useAdapters();
	const { data } = useQuery({
		queryKey: ['biometric-kind'],
		queryFn: () => biometrics?.getKind() ?? null,
		// Enrolment changes in the system's settings.
		staleTime: 0,
	});
	return data ?? null;
}
