import { useMemo } from 'react';

import { useEntryFont } from '@/hooks/use-entry-font';
import { markDifferences } from '@/services/conflict/text-differences';

import { Text } from '../ui/text';

interface DifferenceTextProps {
	readonly text: string;
	readonly otherText: string;
	readonly markTestId: string;
}

/** `text` in the writer's font, with the words that `otherText` lacks marked. */
export function DifferenceText({ text, otherText, markTestId }: DifferenceTextProps) {
	const { faces, bodyStyle } = useEntryFont();
	const segments = useMemo(() => markDifferences(text, otherText), [text, otherText]);
	if (text === '') return <Text tone="muted">No text</Text>;
	return (
		<Text selectable variant="entry" style={bodyStyle}>
			{segments.map((segment, index) =>
				segment.isDifferent ? (
					<Text
						key={index}
						testID={markTestId}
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
	);
}
