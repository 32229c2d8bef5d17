// A watch is dark in either theme, so these use the dark values of LOOK.md and not the tokens.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

export const WATCH_FOREGROUND = '#fafafa';

interface WatchButtonProps {
	readonly label: string;
	readonly icon?: LucideIcon;
	readonly isPrimary?: boolean;
	readonly onPress: () => void;
}

export function WatchButton({ label, icon: Glyph, isPrimary, onPress }: WatchButtonProps) {
	const color = isPrimary ? '#18181b' : WATCH_FOREGROUND;
	return (
		<Touchable
			aria-label={label}
			className={twJoin(
				'min-h-10 flex-row items-center gap-2 rounded-2xl px-3 py-2',
				isPrimary ? 'bg-[#fafafa]' : 'bg-[#28282c]',
			)}
			onPress={onPress}
		>
			{Glyph && <Glyph aria-hidden size={16} color={color} strokeWidth={1.75} />}
			<Text variant="strong" className="flex-1 text-sm" style={{ color }}>
				{label}
			</Text>
		</Touchable>
	);
}

export function WatchCaption({ children }: { readonly children: ReactNode }) {
	return <Text className="text-xs text-[#a1a1aa]">{children}</Text>;
}

interface WatchCardProps {
	readonly title: string;
	readonly text?: string;
	readonly caption: string;
	readonly children?: ReactNode;
}

export function WatchCard({ title, text, caption, children }: WatchCardProps) {
	return (
		<View testID="watch-card" className="gap-1 rounded-2xl bg-[#1a1a1d] p-3">
			<Text variant="subheading" className="text-base text-[#fafafa]">
				{title}
			</Text>
			{text ? (
				<Text numberOfLines={4} className="text-sm text-[#fafafa]">
					{text}
				</Text>
			) : null}
			<WatchCaption>{caption}</WatchCaption>
			{children}
		</View>
	);
}
