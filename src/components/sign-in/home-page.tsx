import { useAccountStore } from '@/stores/account-store';

import { TimelinePage } from '../timeline/timeline-page';

/** The Timeline, except in the moment before a first launch reaches Sign-in. */
export function HomePage() {
	const isFirstLaunch = useAccountStore(({ signInReason }) => signInReason === 'firstLaunch');
	return isFirstLaunch ? null : <TimelinePage />;
}
