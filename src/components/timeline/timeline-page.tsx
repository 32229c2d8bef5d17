import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';

import { useNewEntry } from '@/hooks/use-entry-navigation';

import { Page } from '../layout/page';
import { QuickPhotoButton } from '../photo/quick-photo-button';
import { JournalSyncGlyph } from '../sync/sync-glyph';
import { IconButton } from '../ui/icon-button';
import { DateJumpButton } from './date-jump-button';
import { TimelineList } from './timeline-list';
import { ViewLinks } from './view-links';

export function TimelinePage() {
	const startNewEntry = useNewEntry();
	// Each jump mounts a new list, also a second jump to the same day.
	const [jump, setJump] = useState<{ count: number; startDay?: string }>({ count: 0 });
	const jumpToDay = (startDay?: string) => setJump({ count: jump.count + 1, startDay });
	return (
		<Page
			isTab
			title="Timeline"
			layout="list"
			actions={
				<>
					<JournalSyncGlyph />
					<DateJumpButton selectedDay={jump.startDay} onJump={jumpToDay} />
					<IconButton
						icon={Settings}
						label="Settings"
						onPress={() => router.navigate('/settings')}
					/>
				</>
			}
			floatingButtons={
				<>
					<QuickPhotoButton />
					<IconButton
						variant="primary"
						icon={Plus}
						label="New entry"
						onPress={startNewEntry}
					/>
				</>
			}
		>
			<ViewLinks />
			<TimelineList key={jump.count} startDay={jump.startDay} onReturnToTop={jumpToDay} />
		</Page>
	);
}
