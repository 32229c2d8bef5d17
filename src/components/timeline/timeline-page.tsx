import { router } from 'expo-router';
import Feather from 'lucide-react-native/icons/feather';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';

import { useEntryList } from '@/hooks/use-entry-lists';
import { useNewEntry } from '@/hooks/use-entry-navigation';

import { EntryList } from '../entry-list/entry-list';
import { BackupPrompt } from '../export/backup-prompt';
import { Page } from '../layout/page';
import { QuickPhotoButton } from '../photo/quick-photo-button';
import { UploadFailureNotice } from '../photo/upload-failure';
import { PromptCard } from '../prompts/prompt-card';
import { DelayedRemovalNotice } from '../publishing/delayed-removal-notice';
import { SyncBanner } from '../sync/sync-banner';
import { JournalSyncGlyph } from '../sync/sync-glyph';
import { IconButton } from '../ui/icon-button';
import { StatusView } from '../ui/status-view';
import { UpdateNotice } from './update-notice';

export function TimelinePage() {
	const query = useEntryList({});
	const startNewEntry = useNewEntry();
	return (
		<Page
			isTab
			title="Timeline"
			layout="list"
			actions={
				<>
					<JournalSyncGlyph />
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
			<UploadFailureNotice className="mx-4 mb-2" />
			<DelayedRemovalNotice className="mx-4 mb-2" />
			<SyncBanner className="px-4 pb-2" />
			<EntryList
				query={query}
				header={
					<>
						<UpdateNotice />
						<BackupPrompt hasEntries={Boolean(query.data?.length)} />
						<PromptCard />
					</>
				}
				emptyView={
					<StatusView
						icon={Feather}
						message="No entries yet — tap + to write your first."
					/>
				}
			/>
		</Page>
	);
}
