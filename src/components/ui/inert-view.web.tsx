import { View } from 'react-native';

import type { InertViewProps } from './inert-view';

export function InertView({ isInert, ...props }: InertViewProps) {
	const setInert = (view: unknown) => {
		if (view instanceof HTMLElement) view.inert = isInert;
	};
	return <View ref={setInert} aria-hidden={isInert} {...props} />;
}
