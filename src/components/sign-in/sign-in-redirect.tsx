import { usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { navigateFromRoot } from '@/hooks/use-entry-navigation';
import { useOpenJournal } from '@/hooks/use-runtime';
import { HAS_LAUNCHED } from '@/services/account/account-values';
import { setDeviceValue } from '@/services/device-values';
import { useAccountStore } from '@/stores/account-store';
import { showErrorToast } from '@/stores/toast';

/** Opens Sign-in when the account store gives a reason. It waits for an open editor to close. */
export function SignInRedirect(): ReactNode {
	const journal = useOpenJournal();
	const pathname = usePathname();
	const signInReason = useAccountStore((state) => state.signInReason);
	useEffect(() => {
		if (signInReason === null) return;
		if (pathname === '/sign-in') {
			useAccountStore.setState({ signInReason: null });
		} else if (signInReason === 'firstLaunch' && pathname !== '/') {
			useAccountStore.setState({ signInReason: null });
			setDeviceValue(journal, HAS_LAUNCHED, true).catch(showErrorToast);
		} else if (signInReason === 'erased' || !pathname.endsWith('/edit')) {
			navigateFromRoot('/sign-in');
		}
	}, [journal, pathname, signInReason]);
	return null;
}
