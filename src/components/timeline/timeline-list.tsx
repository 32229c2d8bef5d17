import Feather from 'lucide-react-native/icons/feather';
import { memo, useRef } from 'react';
import { View } from 'react-native';

import { useEntryList } from '@/hooks/use-entry-lists';

import { EntryList } from '../entry-list/entry-list';
import { BackupPrompt } from '../export/backup-prompt';
import { OnThisDayCard } from '../on-this-day/on-this-day-card';
import { UploadFailureNotice } from '../photo/upload-failure';
import { PromptCard } from '../prompts/prompt-card';
import { DelayedRemovalNotice } from '../publishing/delayed-removal-notice';
import { SyncBanner } from '../sync/sync-banner';
import { StatusView } from '../ui/status-view';
import { UpdateNotice } from './update-notice';
import { useNewEntryListener } from './use-new-entry-listener';

/** What needs attention, then at most one suggestion, then something to read. All of it scrolls away. */
const TimelineHeader = memo(function TimelineHeader({
	hasEntries,
}: {
	readonly hasEntries: boolean;
}) {
	return (
		<View className="pt-1">
			<UploadFailureNotice className="mx-4 mb-2" />
			<DelayedRemovalNotice className="mx-4 mb-2" />
			<SyncBanner className="mx-4 mb-2 gap-2" />
			<UpdateNotice fallback={<BackupPrompt hasEntries={hasEntries} />} />
			<PromptCard />
			<OnThisDayCard />
		</View>
	);
});

interface TimelineListProps {
	readonly startDay: string | undefined;
	/** Called when a new entry would be out of sight. */
	readonly onReturnToTop: () => void;
}

export function TimelineList({ startDay, onReturnToTop }: TimelineListProps) {
	const query = useEntryList({}, '', startDay);
	const isScrolled = useRef(false);
	useNewEntryListener(() => isScrolled.current && onReturnToTop());
	const setVisibleRange = (firstIndex: number, lastIndex: number) => {
		isScrolled.current = firstIndex > 0;
		query.setVisibleRange(firstIndex, lastIndex);
	};
	return (
		<EntryList
			query={{ ...query, setVisibleRange }}
			header={<TimelineHeader hasEntries={Boolean(query.data?.length)} />}
			emptyView={
				<StatusView icon={Feather} message="No entries yet — tap + to write your first." />
			}
		/>
	);
}
