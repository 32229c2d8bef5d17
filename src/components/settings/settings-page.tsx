import Constants from 'expo-constants';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Type from 'lucide-react-native/icons/type';

import { ENTRY_FONTS } from '@/platform/fonts';
import { usePreferenceStore } from '@/stores/preference-store';

import { DataSection } from '../export/data-section';
import { AccountSettings } from '../account/account-settings';
import { Page } from '../layout/page';
import { PrivacySettings } from '../lock/privacy-settings';
import { PhotoSettingsRow } from '../photo/photo-settings-row';
import { PromptSettingsRow } from '../prompts/prompt-settings-row';
import { SharingSettings } from '../publishing/sharing-settings';
import { RemindersSettingsRow } from '../reminders/reminders-settings-row';
import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { Text } from '../ui/text';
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
				<ListRow
					icon={MapPin}
					title="Context"
					description="Place, weather, steps, activity and music"
					onPress={() => router.navigate('/settings/context')}
				/>
				<PhotoSettingsRow />
				<RemindersSettingsRow />
				<PromptSettingsRow />
				<WatchSettingsRow />
			</RowGroup>
			<PrivacySettings />
			<SharingSettings />
			<DataSection />
			<Text variant="caption" className="text-center">
				Yestern {Constants.expoConfig?.version}
			</Text>
		</Page>
	);
}
