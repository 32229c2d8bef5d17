import { View } from 'react-native';

import { AppMark } from '../ui/app-mark';
import { Text } from '../ui/text';

/** Fills the space beside a list while no entry is open. */
export function EmptyPane() {
	return (
		<View className="flex-1 items-center justify-center px-8 pb-12">
			<View aria-hidden className="-mb-8 opacity-15">
				<AppMark size={180} />
			</View>
			<Text variant="detail" className="text-center">
				Entries open here.
			</Text>
		</View>
	);
}
