import { router, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import Pencil from 'lucide-react-native/icons/pencil';

import { useEntryQuery } from '@/hooks/use-entry';
import { navigateToEditor } from '@/hooks/use-entry-navigation';
import { useToday } from '@/hooks/use-today';
import {
	describeDayDistance,
	describeForeignTimeZone,
	formatInstant,
	formatLocalDay,
} from '@/utils/format-date';

import { Page } from '../layout/page';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { ErrorView, LoadingView, StatusView } from '../ui/status-view';
import { EntryActions } from './entry-actions';
import { EntrySections } from './entry-sections';

function EntryStatus({ query }: { readonly query: ReturnType<typeof useEntryQuery> }) {
	if (query.isError)
		return <ErrorView error={query.error} onRetry={() => void query.refetch()} />;
	if (query.isPending) return <LoadingView />;
	return (
		<StatusView
			icon={FileX}
			title="No such entry"
			message="It was deleted, or has not reached this device yet."
		>
			<Button label="Go to Timeline" onPress={() => router.dismissTo('/')} />
		</StatusView>
	);
}

export function EntryPage() {
	const { id } = useLocalSearchParams<{ id: string }>();
	const query = useEntryQuery(id);
	const today = useToday();
	const entry = query.data;
	if (!entry) {
		return (
			<Page>
				<EntryStatus query={query} />
			</Page>
		);
	}

	const dateParts = [
		formatLocalDay(entry.localDay, 'full'),
		formatInstant(entry.createdAt, 'time', entry.timeZone),
		describeForeignTimeZone(entry.createdAt, entry.timeZone),
	];
	return (
		<Page
			key={entry.id}
			title={describeDayDistance(entry.localDay, today)}
			subtitle={dateParts.filter(Boolean).join(' · ')}
			actions={!entry.deleted && <EntryActions entry={entry} />}
			floatingButtons={
				!entry.deleted && (
					<IconButton
						variant="primary"
						icon={Pencil}
						label="Edit"
						onPress={() => navigateToEditor(entry.id)}
					/>
				)
			}
		>
			<EntrySections entry={entry} />
		</Page>
	);
}
