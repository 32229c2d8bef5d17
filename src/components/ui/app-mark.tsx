import { Image } from 'react-native';
import { useUniwind } from 'uniwind';

import darkMark from '../../../assets/mark-dark.png';
import lightMark from '../../../assets/mark-light.png';

/** The logo; about a third of `size` is margin on each side. */
export function AppMark({ size }: { readonly size: number }) {
	const { theme } = useUniwind();
	return (
		<Image
			aria-label="Yestern"
			source={theme === 'dark' ? lightMark : darkMark}
			style={{ width: size, height: size }}
		/>
	);
}
