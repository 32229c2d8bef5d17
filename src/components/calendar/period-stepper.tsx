import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

interface PeriodStepperProps {
	readonly title: string;
	readonly unit: 'day' | 'year';
	readonly onStep: (step: -1 | 1) => void;
}

export function PeriodStepper({ title, unit, onStep }: PeriodStepperProps) {
	return (
		<View className="flex-row items-center">
			<Text variant="subheading" aria-live="polite" className="flex-1 px-3">
				{title}
			</Text>
			<IconButton icon={ChevronLeft} label={`Previous ${unit}`} onPress={() => onStep(-1)} />
			<IconButton icon={ChevronRight} label={`Next ${unit}`} onPress={() => onStep(1)} />
		</View>
	);
}
