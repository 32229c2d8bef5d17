import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { useIsWideLayout } from '@/hooks/use-layout';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'className' | 'children'> {
	readonly label: string;
	readonly icon?: LucideIcon;
	readonly trailingIcon?: LucideIcon;
	/** Inverts the chip; with the role `checkbox` or `radio` it is also announced. */
	readonly isSelected?: boolean;
}

/** A 34 px pill inside a 44 px touch target. Without `onPress` it is a plain label. */
export function Chip({ label, icon, trailingIcon, isSelected = false, ...props }: ChipProps) {
	const tone = isSelected ? 'inverse' : 'foreground';
	const pill = (
		<View
			className={twJoin(
				'my-[5px] min-h-[34px] flex-row items-center gap-1.5 rounded-full px-3.5',
				isSelected ? 'bg-accent' : 'bg-default',
			)}
		>
			{icon && <Icon icon={icon} size={16} tone={tone} />}
			<Text variant="detail" tone={tone} numberOfLines={1} className="shrink">
				{label}
			</Text>
			{trailingIcon && <Icon icon={trailingIcon} size={14} tone={tone} />}
		</View>
	);
	const className = 'max-w-64 justify-center rounded-full web:max-w-[min(16rem,80vw)]';
	if (!props.onPress) {
		return (
			<View testID={props.testID} className={className}>
				{pill}
			</View>
		);
	}
	const isCheckable = props.role === 'checkbox' || props.role === 'radio';
	return (
		<Touchable
			aria-checked={isCheckable ? isSelected : undefined}
			className={className}
			{...props}
		>
			{pill}
		</Touchable>
	);
}

/** One scrolling line of chips. In the wide layout they wrap, since a mouse cannot drag the line. */
export function ChipStrip({ children }: { readonly children: ReactNode }) {
	const isWide = useIsWideLayout();
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={{ flexGrow: 0, flexShrink: 0 }}
			contentContainerClassName={twJoin(
				'items-center gap-x-2 px-4',
				isWide && 'w-full flex-wrap',
			)}
		>
			{children}
		</ScrollView>
	);
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { readonly children: ReactNode }) {
	return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}

interface ChoiceChipsProps<Value> {
	readonly label: string;
	readonly options: readonly {
		readonly value: Value;
		readonly label: string;
		readonly icon?: LucideIcon;
	}[];
	readonly value: Value | null;
	readonly onChange: (value: Value) => void;
}

/** A single choice. `label` names the group for screen readers. */
export function ChoiceChips<Value>({ label, options, value, onChange }: ChoiceChipsProps<Value>) {
	return (
		<View role="radiogroup" aria-label={label}>
			<ChipGroup>
				{options.map((option) => (
					<Chip
						key={option.label}
						role="radio"
						label={option.label}
						icon={option.icon}
						isSelected={option.value === value}
						onPress={() => onChange(option.value)}
					/>
				))}
			</ChipGroup>
		</View>
	);
}
