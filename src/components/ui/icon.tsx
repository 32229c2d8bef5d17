import type { LucideIcon } from 'lucide-react-native';

import { type Palette, usePalette } from './palette';

export interface IconProps {
	readonly icon: LucideIcon;
	readonly size?: number;
	readonly tone?: keyof Palette;
	readonly isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 20, tone = 'foreground', isFilled }: IconProps) {
	const color = usePalette()[tone];
	return (
		<Glyph
			aria-hidden
			size={size}
			color={color}
			fill={isFilled ? color : 'none'}
			strokeWidth={1.75}
			style={{ flexShrink: 0 }}
		/>
	);
}
