import { DifferenceText } from '../history/difference-text';
import { Button } from '../ui/button';
import { Card } from '../ui/card';

interface VersionCardProps {
	readonly text: string;
	readonly otherText: string;
	readonly isDisabled: boolean;
	readonly onKeep: () => void;
}

export function VersionCard({ text, otherText, isDisabled, onKeep }: VersionCardProps) {
	return (
		<Card testID="conflict-version" className="gap-4">
			<DifferenceText text={text} otherText={otherText} markTestId="conflict-difference" />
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
