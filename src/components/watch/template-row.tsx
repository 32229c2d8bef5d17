import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';

import type { QuickTemplate } from '@/services/watch/templates';

import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface TemplateRowProps {
	readonly template: QuickTemplate;
	readonly isFirst: boolean;
	readonly isLast: boolean;
	readonly onEdit: () => void;
	readonly onMove: (offset: -1 | 1) => void;
}

export function TemplateRow({ template, isFirst, isLast, onEdit, onMove }: TemplateRowProps) {
	const { title, text, tags, includeActivity } = template;
	const details = [...tags.map((tag) => `#${tag}`), ...(includeActivity ? ['Activity'] : [])];
	return (
		<View testID="template-row" className="flex-row items-center pe-2">
			<Touchable
				aria-label={`Edit ${title}`}
				className="min-h-14 flex-1 justify-center gap-0.5 rounded-3xl py-3 ps-4"
				onPress={onEdit}
			>
				<Text variant="strong">{title}</Text>
				{text ? (
					<Text variant="detail" numberOfLines={2}>
						{text}
					</Text>
				) : null}
				{details.length > 0 && <Text variant="caption">{details.join(' · ')}</Text>}
			</Touchable>
			<IconButton
				icon={ArrowUp}
				size={18}
				tone="muted"
				label={`Move ${title} up`}
				disabled={isFirst}
				onPress={() => onMove(-1)}
			/>
			<IconButton
				icon={ArrowDown}
				size={18}
				tone="muted"
				label={`Move ${title} down`}
				disabled={isLast}
				onPress={() => onMove(1)}
			/>
		</View>
	);
}
