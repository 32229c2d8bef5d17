import { View } from 'react-native';

import type { WorkingStep } from '@/stores/import-store';

import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { ProgressBar } from '../ui/progress-bar';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';

export function ImportProgressView({ step }: { readonly step: WorkingStep }) {
	const { label, sourceName, progress, cancelTask } = step;
	return (
		<Card className="gap-4 p-5">
			<Text variant="subheading" numberOfLines={2}>
				{sourceName}
			</Text>
			{progress && progress.totalCount > 1 ? (
				<ProgressBar label={label} {...progress} />
			) : (
				<View className="flex-row items-center gap-3">
					<Spinner />
					<Text variant="strong">{label}</Text>
				</View>
			)}
			<Text variant="detail">
				You can leave this screen. Keep Yestern open until it finishes.
			</Text>
			<Button label="Cancel" variant="secondary" onPress={cancelTask} />
		</Card>
	);
}
