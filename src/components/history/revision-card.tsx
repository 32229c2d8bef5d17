import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';

import type { Revision } from '@/services/entry/revisions';
import { formatInstant } from '@/utils/format-date';

import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { ChoiceChips } from '../ui/chip';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';
import { DifferenceText } from './difference-text';

const REASON_LABELS: Record<Revision['reason'], string> = {
	edit: 'Before an edit',
	sync: 'Before a change on another device',
	conflict: 'Set aside after a change on two devices',
};
const SIDES = [
	{ value: 'earlier', label: 'This version' },
	{ value: 'current', label: 'Now' },
] as const;

interface RevisionCardProps {
	readonly revision: Revision;
	readonly currentText: string;
	readonly isExpanded: boolean;
	readonly isDisabled: boolean;
	readonly onToggle: () => void;
	readonly onRestore: () => void;
}

function RevisionComparison({ revision, currentText, isDisabled, onRestore }: RevisionCardProps) {
	const [side, setSide] = useState<'earlier' | 'current'>('earlier');
	const isSame = revision.text === currentText;
	const [text, otherText, note] =
		side === 'earlier'
			? [revision.text, currentText, 'The marked words are no longer in the entry.']
			: [currentText, revision.text, 'The marked words were added since.'];
	return (
		<View className="gap-3 px-4 pb-4">
			<ChoiceChips label="Text to show" options={SIDES} value={side} onChange={setSide} />
			<DifferenceText text={text} otherText={otherText} markTestId="revision-difference" />
			<Text variant="caption">{isSame ? 'This is the same as the entry now.' : note}</Text>
			<Button
				isCompact
				label="Restore this version"
				className="self-start"
				isDisabled={isDisabled || isSame}
				onPress={onRestore}
			/>
		</View>
	);
}

export function RevisionCard(props: RevisionCardProps) {
	const { revision, isExpanded, onToggle } = props;
	return (
		<Card testID="revision" className="p-0">
			<ListRow
				title={formatInstant(revision.replacedAt, 'dateTime')}
				description={REASON_LABELS[revision.reason]}
				aria-expanded={isExpanded}
				trailing={
					<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} tone="muted" />
				}
				onPress={onToggle}
			/>
			{isExpanded && <RevisionComparison {...props} />}
		</Card>
	);
}
