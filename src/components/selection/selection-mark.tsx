import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Icon } from '../ui/icon';

/** The picture of a checkbox; its row is the control. */
export function SelectionMark({ isSelected }: { readonly isSelected: boolean }) {
	return (
		<View
			className={twJoin(
				'size-[22px] items-center justify-center rounded-full',
				isSelected ? 'bg-accent' : 'border border-muted',
			)}
		>
			{isSelected && <Icon icon={Check} size={14} tone="inverse" />}
		</View>
	);
}
