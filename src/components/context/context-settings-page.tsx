import { useDeviceValue } from '@/hooks/use-device-value';
import { useAdapters } from '@/hooks/use-runtime';
import { type ContextItem, getContextToggle } from '@/services/context/context-settings';

import { Page } from '../layout/page';
import { ListRow, SwitchRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { ITEM_DEFINITIONS } from './context-items';

interface SourceRowProps {
	readonly item: ContextItem;
	readonly description: string;
	readonly isAvailable?: boolean;
}

function SourceRow({ item, description, isAvailable = true }: SourceRowProps) {
	const toggle = getContextToggle(item);
	const [isOn, setIsOn] = useDeviceValue(toggle);
	const content = {
		...ITEM_DEFINITIONS[item],
		description: isAvailable ? description : 'Not available on this device',
	};
	if (isOn === undefined || !isAvailable) return <ListRow {...content} />;
	return <SwitchRow {...content} isOn={isOn} onChange={setIsOn} />;
}

export function ContextSettingsPage() {
	const { activitySource, musicSource, stepSource } = useAdapters();
	return (
		<Page
			title="Context"
			subtitle="What a new entry records by itself. You can always add or remove any of it by hand."
		>
			<RowGroup
				label="Where you are"
				footnote="For the weather, your server is sent the hour and your position rounded to about 50 km, without your account."
			>
				<SourceRow item="place" description="Your location and its name" />
				<SourceRow item="weather" description="Typical for the place and time" />
			</RowGroup>
			<RowGroup label="What you’re doing">
				<SourceRow
					item="steps"
					description="Since midnight"
					isAvailable={stepSource !== null}
				/>
				<SourceRow
					item="activity"
					description="Walking, cycling and so on"
					isAvailable={activitySource !== null}
				/>
				<SourceRow
					item="music"
					description="What’s playing"
					isAvailable={musicSource.isAvailable}
				/>
			</RowGroup>
		</Page>
	);
}
