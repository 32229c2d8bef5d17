import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Clears the home indicator, and collapses as the keyboard covers it. */
export function BottomInset() {
	const { bottom } = useSafeAreaInsets();
	const { progress } = useReanimatedKeyboardAnimation();
	const style = useAnimatedStyle(() => ({ height: bottom * (1 - progress.value) }));
	return <Animated.View style={style} />;
}
