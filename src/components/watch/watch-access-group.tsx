import Eye from 'lucide-react-native/icons/eye';
import ImageIcon from 'lucide-react-native/icons/image';

import { useDeviceValue } from '@/hooks/use-device-value';
import { useCameraRollAccess } from '@/hooks/use-watch-settings';
import type { CameraRoll, CameraRollAccess } from '@/platform/camera-roll/types';
import { ALLOWS_WATCH_TEXT } from '@/services/watch/watch-settings';
import { useLockStore } from '@/stores/lock-store';

import { ListRow, SwitchRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';

const ACCESS_DESCRIPTIONS: Record<CameraRollAccess, string> = {
	granted: 'Allowed. Used only for Last photo.',
	undetermined: 'Tap to allow it, so that Last photo works',
	denied: 'Last photo needs full access. Tap to change it.',
};

/** What the paired watch may read from this phone. */
export function WatchAccessGroup({ cameraRoll }: { readonly cameraRoll: CameraRoll }) {
	const hasPasscode = useLockStore(({ settings }) => settings !== null);
	const [allowsText = false, setAllowsText] = useDeviceValue(ALLOWS_WATCH_TEXT);
	const { access, requestAccess } = useCameraRollAccess(cameraRoll);
	return (
		<RowGroup label="Privacy">
			{hasPasscode && (
				<SwitchRow
					icon={Eye}
					title="Show entry text on watch"
					description="The watch doesn’t ask for your passcode"
					isOn={allowsText}
					onChange={setAllowsText}
				/>
			)}
			<ListRow
				icon={ImageIcon}
				title="Photo access"
				description={access && ACCESS_DESCRIPTIONS[access]}
				onPress={requestAccess}
			/>
		</RowGroup>
	);
}
