import { useMemo } from 'react';

import { useEntryFont } from '@/hooks/use-entry-font';
import { markDifferences } from '@/services/conflict/text-differences';

import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

interface VersionCardProps {
	readonly text: string;
	readonly otherText: string;
	readonly isDisabled: boolean;
	readonly onKeep: () => void;
}

export function VersionCard({ text, otherText, isDisabled, onKeep }: VersionCardProps) {
	const { faces, fontSize } = useEntryFont();
	const segments = useMemo(() => markDifferences(text, otherText), [text, otherText]);
	return (
		<Card testID="conflict-version" className="gap-4">
			{text === '' ? (
				<Text tone="muted">No text</Text>
			) : (
				<Text
					selectable
					variant="entry"
					style={[faces.regular, { fontSize, lineHeight: Math.round(fontSize * 1.75) }]}
				>
					{segments.map((segment, index) =>
						segment.isDifferent ? (
							<Text
								key={index}
								testID="conflict-difference"
								variant="entry"
								className="rounded-sm bg-highlight"
								style={faces.bold}
							>
								{segment.text}
							</Text>
						) : (
							segment.text
						),
					)}
				</Text>
			)}
			<Button
				isCompact
				label="Keep this version"
				variant="secondary"
				className="self-start"
				isDisabled={isDisabled}
				onPress={onKeep}
			/>
		</Card>
	);
}
