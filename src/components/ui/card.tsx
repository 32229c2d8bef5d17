import { View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

export const CARD_CLASS_NAME = 'rounded-3xl bg-surface p-4 shadow-surface';

export function Card({ className, ...props }: ViewProps) {
	return <View className={twMerge(CARD_CLASS_NAME, className)} {...props} />;
}
