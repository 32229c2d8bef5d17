import { tv } from 'tailwind-variants';

import { Icon, type IconProps } from './icon';
import { Touchable, type TouchableProps } from './touchable';

const getButtonClassName = tv({
	base: 'items-center justify-center rounded-full',
	variants: {
		variant: {
			plain: 'size-[44px] web:hover:bg-default',
			filled: 'size-[44px] bg-default',
			/** The round black button at the bottom right. */
			primary: 'size-[64px] bg-accent shadow-overlay',
			/** The grey one above it. */
			secondary: 'size-[52px] bg-default shadow-surface',
		},
	},
});

interface IconButtonProps extends IconProps, TouchableProps {
	/** The accessible name. */
	readonly label: string;
	readonly variant?: 'plain' | 'filled' | 'primary' | 'secondary';
}

export function IconButton({
	label,
	variant = 'plain',
	icon,
	size,
	tone,
	isFilled,
	className,
	...props
}: IconButtonProps) {
	const isPrimary = variant === 'primary';
	return (
		<Touchable
			aria-label={label}
			className={getButtonClassName({ variant, className })}
			{...props}
		>
			<Icon
				icon={icon}
				size={size ?? (isPrimary ? 24 : 20)}
				tone={tone ?? (isPrimary ? 'inverse' : 'foreground')}
				isFilled={isFilled}
			/>
		</Touchable>
	);
}
