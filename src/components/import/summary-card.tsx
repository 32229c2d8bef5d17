import { View } from 'react-native';

import { Card } from '../ui/card';
import { Text } from '../ui/text';

interface SummaryCardProps {
	readonly label: string;
	readonly heading: string;
	readonly detail?: string;
	/** Values by name. One that is not a string is left out. */
	readonly rows: Readonly<Record<string, string | false | null>>;
}

export function SummaryCard({ label, heading, detail, rows }: SummaryCardProps) {
	return (
		<Card className="gap-3 p-5">
			<View className="gap-1">
				<Text variant="label">{label}</Text>
				<Text variant="heading">{heading}</Text>
				{detail ? <Text variant="detail">{detail}</Text> : null}
			</View>
			{Object.entries(rows).map(([name, value]) =>
				value ? (
					<View
						key={name}
						className="flex-row flex-wrap items-baseline justify-between gap-x-4 border-t border-border pt-3"
					>
						<Text variant="detail">{name}</Text>
						<Text variant="detail" tone="foreground" className="shrink">
							{value}
						</Text>
					</View>
				) : null,
			)}
		</Card>
	);
}
