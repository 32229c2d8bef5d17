import { Button as HeroButton } from 'heroui-native/button';
import type { LucideIcon } from 'lucide-react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from './icon';
import { Spinner } from './spinner';

const HERO_VARIANTS = {
	primary: 'primary',
	secondary: 'tertiary',
	ghost: 'ghost',
	danger: 'danger',
	/** The red label under a sheet's main button. */
	dangerGhost: 'ghost',
} as const;

interface ButtonProps {
	readonly label: string;
	readonly onPress: () => void;
	readonly variant?: keyof typeof HERO_VARIANTS;
	readonly icon?: LucideIcon;
	readonly isCompact?: boolean;
	readonly isDisabled?: boolean;
	readonly isBusy?: boolean;
	readonly className?: string;
}

export function Button({
	label,
	onPress,
	variant = 'primary',
	icon,
	isCompact,
	isDisabled,
	isBusy,
	className,
}: ButtonProps) {
	const tone = variant === 'primary' || variant === 'danger' ? 'inverse' : 'foreground';
	return (
		<HeroButton
			// The spinner's label must not join the name.
			aria-label={isBusy ? label : undefined}
			aria-busy={isBusy}
			variant={HERO_VARIANTS[variant]}
			size={isCompact ? 'sm' : 'md'}
			feedbackVariant="scale"
			isDisabled={isDisabled || isBusy}
			onPress={() => onPress()}
			className={twMerge(
				'h-auto max-w-full py-2 active:opacity-80',
				isCompact ? 'min-h-11 px-4' : 'min-h-12 px-6',
				className,
			)}
		>
			{isBusy ? <Spinner tone={tone} /> : icon && <Icon icon={icon} size={18} tone={tone} />}
			<HeroButton.Label
				className={twMerge(
					'shrink text-center',
					variant === 'dangerGhost' && 'text-danger',
				)}
			>
				{label}
			</HeroButton.Label>
		</HeroButton>
	);
}
