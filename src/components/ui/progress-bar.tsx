import { View } from 'react-native';

import { formatNumber } from '@/utils/format-number';

import { Text } from './text';

interface ProgressBarProps {
	readonly label: string;
	readonly completedCount: number;
	readonly totalCount: number;
}

export function ProgressBar({ label, completedCount, totalCount }: ProgressBarProps) {
	const percentage = Math.min(100, (100 * completedCount) / Math.max(1, totalCount));
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={totalCount}
			aria-valuenow={completedCount}
			className="gap-2"
		>
			<View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
				<Text variant="strong">{label}</Text>
				<Text variant="detail">
					{formatNumber(completedCount)} of {formatNumber(totalCount)}
				</Text>
			</View>
			<View className="h-1.5 overflow-hidden rounded-full bg-default">
				<View
					className="h-full rounded-full bg-accent"
					style={{ width: `${percentage}%` }}
				/>
			</View>
		</View>
	);
}
