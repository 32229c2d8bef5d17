import { groupBy } from 'es-toolkit/array/groupBy';
import { useState } from 'react';
import { View } from 'react-native';

import type { ImportWarning } from '@/services/import/types';
import { formatCount, formatNumber } from '@/utils/format-number';

import { Button } from '../ui/button';
import { RowGroup } from '../ui/row-group';
import { Text } from '../ui/text';

const INITIAL_ITEM_COUNT = 5;
const PAGE_SIZE = 200;

interface WarningsProps {
	readonly warnings: readonly ImportWarning[];
}

function WarningGroup({ reason, warnings }: WarningsProps & { readonly reason: string }) {
	const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
	const hiddenCount = warnings.length - visibleCount;
	return (
		<View className="gap-1 px-5 py-4">
			<Text variant="strong">{reason}</Text>
			{warnings.slice(0, visibleCount).map(({ item }, index) => (
				<Text key={index} selectable variant="detail">
					{item}
				</Text>
			))}
			{hiddenCount > 0 && (
				<Button
					isCompact
					variant="secondary"
					className="mt-2 self-start"
					label={`Show more (${formatNumber(hiddenCount)})`}
					onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
				/>
			)}
		</View>
	);
}

/** Names each item under its reason. */
export function WarningList({ warnings }: WarningsProps) {
	if (warnings.length === 0) return null;
	return (
		<RowGroup label={formatCount(warnings.length, 'warning')}>
			{Object.entries(groupBy(warnings, ({ reason }) => reason)).map(([reason, group]) => (
				<WarningGroup key={reason} reason={reason} warnings={group} />
			))}
		</RowGroup>
	);
}
