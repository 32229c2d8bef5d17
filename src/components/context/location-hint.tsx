import { useHasLocationPermission } from '@/hooks/use-context-lookups';
import { useDeviceValue } from '@/hooks/use-device-value';
import { useToday } from '@/hooks/use-today';
import { getContextToggle } from '@/services/context/context-settings';
import { formatPlace } from '@common/context-format';

import type { EditorPartProps } from '../editor/editor-part-props';
import { Text } from '../ui/text';

function PermissionHint() {
	const [isEnabled] = useDeviceValue(getContextToggle('place'));
	if (useHasLocationPermission() !== false || !isEnabled) return null;
	return (
		<Text testID="location-hint" variant="caption" className="px-5 pb-1">
			Allow location access to record your place.
		</Text>
	);
}

/** Says why a new entry has no place. */
export function LocationHint({ entry, editor }: EditorPartProps) {
	const isToday = entry.localDay === useToday();
	return editor.isNew && isToday && !formatPlace(entry.context) ? <PermissionHint /> : null;
}
