import Star from 'lucide-react-native/icons/star';

import { useEntryList } from '@/hooks/use-entry-lists';

import { EntryList } from '../entry-list/entry-list';
import { Page } from '../layout/page';
import { StatusView } from '../ui/status-view';

export function StarredPage() {
	const query = useEntryList({ isStarred: true });
	return (
		<Page isTab title="Starred" layout="list">
			<EntryList
				query={query}
				emptyView={
					<StatusView
						icon={Star}
						message="Star the entries you want to come back to, and they gather here."
					/>
				}
			/>
		</Page>
	);
}
