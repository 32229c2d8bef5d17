import { ActivityIndicator } from 'react-native';

import { type Palette, usePalette } from './palette';

export function Spinner({ tone = 'muted' }: { readonly tone?: keyof Palette }) {
	return <ActivityIndicator aria-label="Loading" color={usePalette()[tone]} />;
}
