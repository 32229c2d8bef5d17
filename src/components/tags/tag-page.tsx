import { Redirect, useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hash from 'lucide-react-native/icons/hash';

import { useEntryList } from '@/hooks/use-entry-lists';
import { formatEntryCount, useTaggedEntryCount } from '@/hooks/use-tag-changes';
import { useTagRouteStore } from '@/stores/tag-route-store';

import { EntryList } from '../entry-list/entry-list';
import { Page } from '../layout/page';
import { IconButton } from '../ui/icon-button';
import { StatusView } from '../ui/status-view';
import { useTagMenu } from './use-tag-menu';

function TaggedEntries({ tag }: { readonly tag: string }) {
	const query = useEntryList({ tag });
	const entryCount = useTaggedEntryCount(tag);
	const { openMenu, menuElements } = useTagMenu();
	return (
		<Page
			title={`#${tag}`}
			subtitle={entryCount === undefined ? ' ' : formatEntryCount(entryCount)}
			layout="list"
			actions={
				entryCount ? (
					<IconButton
						icon={Ellipsis}
						label="Tag actions"
						onPress={() => openMenu({ tag, entryCount })}
					/>
				) : null
			}
		>
			{menuElements}
			<EntryList
				query={query}
				emptyView={<StatusView icon={Hash} message="No entry has this tag." />}
			/>
		</Page>
	);
}

export function TagPage() {
	const { key } = useLocalSearchParams<{ key: string }>();
	const tag = useTagRouteStore((routes) =>
		Object.hasOwn(routes, key) ? routes[key] : undefined,
	);
	return tag === undefined ? <Redirect href="/tags" /> : <TaggedEntries tag={tag} />;
}
