import { navigateBack } from '@/hooks/use-entry-navigation';
import { useEntryPurge } from '@/hooks/use-trash';

import { Button } from '../ui/button';

/** Deletes the open entry for good, and leaves its page. */
export function PurgeButton({ entryId }: { readonly entryId: string }) {
	const purgeEntries = useEntryPurge();
	const purgeEntry = async () => {
		if (await purgeEntries([entryId])) navigateBack();
	};
	return <Button isCompact variant="secondary" label="Delete for good" onPress={purgeEntry} />;
}
