import { useEffect } from 'react';

import { useNewEntry } from '@/hooks/use-entry-navigation';
import { useReminderStore } from '@/stores/reminder-store';

/** Opens the editor for a tapped reminder. It is not mounted while locked, so the tap waits. */
export function ReminderTapHandler() {
	const pendingTap = useReminderStore((state) => state.pendingTap);
	const startNewEntry = useNewEntry();
	useEffect(() => {
		if (!pendingTap) return;
		useReminderStore.setState({ pendingTap: null });
		void startNewEntry(pendingTap);
	}, [pendingTap, startNewEntry]);
	return null;
}
