import { Switch } from 'heroui-native/switch';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useId } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/platform/haptics';

import { Icon } from './icon';
import { InertView } from './inert-view';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 rounded-3xl px-4 py-3';

interface RowContent {
	readonly title: string;
	/** The muted line. */
	readonly description?: string;
	readonly icon?: LucideIcon;
	readonly disabled?: boolean;
}

interface ListRowProps extends RowContent, Omit<TouchableProps, 'children' | 'disabled'> {
	readonly isDestructive?: boolean;
	/** Defaults to a chevron if the row has `onPress`; null shows nothing. */
	readonly trailing?: ReactNode;
}

export function ListRow({
	title,
	description,
	icon,
	isDestructive,
	trailing,
	...props
}: ListRowProps) {
	const descriptionId = useId();
	const content = (
		<>
			{icon && <Icon icon={icon} tone={isDestructive ? 'danger' : 'muted'} />}
			<View className="flex-1">
				<Text variant="strong" tone={isDestructive ? 'danger' : undefined}>
					{title}
				</Text>
				{description ? (
					<Text id={descriptionId} variant="detail">
						{description}
					</Text>
				) : null}
			</View>
			{trailing === undefined && props.onPress ? (
				<Icon icon={ChevronRight} size={18} tone="muted" />
			) : (
				trailing
			)}
		</>
	);
	return props.onPress ? (
		<Touchable
			aria-label={title}
			aria-describedby={description ? descriptionId : undefined}
			accessibilityHint={description}
			className={ROW_CLASS_NAME}
			{...props}
		>
			{content}
		</Touchable>
	) : (
		<View testID={props.testID} className={ROW_CLASS_NAME}>
			{content}
		</View>
	);
}

interface SwitchRowProps extends RowContent {
	readonly isOn: boolean;
	readonly onChange: (isOn: boolean) => void;
}

/** The picture of a switch; its parent is the control. */
export function SwitchIndicator({ isOn }: { readonly isOn: boolean }) {
	return (
		<InertView isInert>
			<Switch isSelected={isOn}>
				{/* The library's thumb animation does not run on web. */}
				<Switch.Thumb className={isOn ? 'web:left-[18px]!' : 'web:left-[2px]!'} />
			</Switch>
		</InertView>
	);
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
	const toggleValue = () => {
		playHaptic('selection');
		onChange(!isOn);
	};
	return (
		<ListRow
			role="switch"
			aria-checked={isOn}
			onPress={toggleValue}
			trailing={<SwitchIndicator isOn={isOn} />}
			{...content}
		/>
	);
}

interface RadioRowProps extends RowContent {
	readonly isSelected: boolean;
	readonly onPress: () => void;
}

export function RadioRow({ isSelected, ...props }: RadioRowProps) {
	return (
		<ListRow
			role="radio"
			aria-checked={isSelected}
			trailing={isSelected ? <Icon icon={Check} /> : null}
			{...props}
		/>
	);
}
