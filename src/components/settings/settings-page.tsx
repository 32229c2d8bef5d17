import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import Type from 'lucide-react-native/icons/type';

import { ENTRY_FONTS } from '@/platform/fonts';
import { usePreferenceStore } from '@/stores/preference-store';

import { AccountSettings } from '../account/account-settings';
import { DataSection } from '../export/data-section';
import { Page } from '../layout/page';
import { PrivacySettings } from '../lock/privacy-settings';
import { PhotoSettingsRow } from '../photo/photo-settings-row';
import { PromptSettingsRow } from '../prompts/prompt-settings-row';
import { SharingSettings } from '../publishing/sharing-settings';
import { RemindersSettingsRow } from '../reminders/reminders-settings-row';
import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { WatchSettingsRow } from '../watch/watch-settings-row';

export function SettingsPage() {
	const { fontFamily, fontSize } = usePreferenceStore();
	return (
		<Page title="Settings">
			<AccountSettings />
			<RowGroup label="Writing">
				<ListRow
					icon={Type}
					title="Appearance"
					description={`${ENTRY_FONTS[fontFamily].label}, size ${fontSize}`}
					onPress={() => router.navigate('/settings/appearance')}
				/>
				<RemindersSettingsRow />
				<PromptSettingsRow />
				<WatchSettingsRow />
			</RowGroup>
			<RowGroup label="In each entry">
				<ListRow
					icon={MapPin}
					title="Context"
					description="Place, weather, steps, activity and music"
					onPress={() => router.navigate('/settings/context')}
				/>
				<PhotoSettingsRow />
			</RowGroup>
			<PrivacySettings />
			<DataSection />
			<SharingSettings />
			<RowGroup>
				<ListRow
					icon={Info}
					title="About Yestern"
					description="Version, credits and licences"
					onPress={() => router.navigate('/settings/about')}
				/>
			</RowGroup>
		</Page>
	);
}
