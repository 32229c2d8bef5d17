import { router } from 'expo-router';
import FileClock from 'lucide-react-native/icons/file-clock';

import { useRevisionCount } from '@/hooks/use-looking-back';
import { formatCount } from '@/utils/format-number';

import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';

/** Ends the entry page if the entry has earlier versions. */
export function HistoryLink({ entryId }: { readonly entryId: string }) {
	const revisionCount = useRevisionCount(entryId);
	if (!revisionCount) return null;
	return (
		<RowGroup>
			<ListRow
				icon={FileClock}
				title="History"
				description={formatCount(revisionCount, 'earlier version')}
				onPress={() => router.navigate(`/entry/${entryId}/history`)}
			/>
		</RowGroup>
	);
}
