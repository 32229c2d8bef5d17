import { View, type ViewProps } from 'react-native';

export interface InertViewProps extends ViewProps {
	readonly isInert: boolean;
}

/** While `isInert`, its content takes no touch or focus and is hidden from screen readers. */
export function InertView({ isInert, ...props }: InertViewProps) {
	return <View aria-hidden={isInert} pointerEvents={isInert ? 'none' : 'auto'} {...props} />;
}
