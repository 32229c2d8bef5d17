import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

import { styles, WATCH_COLORS } from './watch-styles';

interface WatchButtonProps {
	readonly label: string;
	readonly icon?: LucideIcon;
	readonly isPrimary?: boolean;
	readonly onPress: () => void;
}

export function WatchButton({ label, icon: Glyph, isPrimary, onPress }: WatchButtonProps) {
	const color = isPrimary ? WATCH_COLORS.inverse : WATCH_COLORS.foreground;
	const backgroundColor = isPrimary ? WATCH_COLORS.foreground : WATCH_COLORS.control;
	return (
		<Touchable
			aria-label={label}
			style={[styles.button, { backgroundColor }]}
			onPress={onPress}
		>
			{Glyph && <Glyph aria-hidden size={16} color={color} strokeWidth={1.75} />}
			<Text variant="strong" style={[styles.text, { color }]}>
				{label}
			</Text>
		</Touchable>
	);
}

export function WatchCaption({ children }: { readonly children: ReactNode }) {
	return (
		<Text variant="caption" style={styles.caption}>
			{children}
		</Text>
	);
}

interface WatchCardProps {
	readonly title: string;
	readonly text?: string;
	readonly caption: string;
	readonly children?: ReactNode;
}

export function WatchCard({ title, text, caption, children }: WatchCardProps) {
	return (
		<View testID="watch-card" style={styles.card}>
			<Text variant="subheading" style={styles.cardTitle}>
				{title}
			</Text>
			{text ? (
				<Text numberOfLines={4} style={styles.text}>
					{text}
				</Text>
			) : null}
			<WatchCaption>{caption}</WatchCaption>
			{children}
		</View>
	);
}
