import { Image, View } from 'react-native';
import { useUniwind } from 'uniwind';

import darkMark from '../../../assets/mark-dark.png';
import lightMark from '../../../assets/mark-light.png';

interface AppMarkProps {
	readonly size: number;
	readonly isInverted?: boolean;
}

/** The logo; about a third of `size` is margin on each side. */
export function AppMark({ size, isInverted = false }: AppMarkProps) {
	const isDark = useUniwind().theme === 'dark';
	return (
		<Image
			aria-label="Yestern"
			source={isDark === isInverted ? darkMark : lightMark}
			style={{ width: size, height: size }}
		/>
	);
}

/** The logo on a tile, which sets it apart from a serif title beside it. */
export function AppIcon() {
	return (
		<View className="size-14 items-center justify-center rounded-2xl bg-accent">
			<AppMark isInverted size={76} />
		</View>
	);
}
