import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/text';
import { EntryRow, type EntryRowProps } from './entry-row';

interface EntryCellProps extends EntryRowProps {
	/** Set for the first entry of a day. */
	readonly label: string | null;
}

/** Compared by value, because each load of the list's window creates new entry objects. */
export const EntryCell = memo(function EntryCell({ label, ...props }: EntryCellProps) {
	return (
		<View className="px-4 pb-2.5">
			{label !== null && (
				<Text variant="label" className="px-1 pt-3 pb-2.5">
					{label}
				</Text>
			)}
			<EntryRow {...props} />
		</View>
	);
}, isEqual);
