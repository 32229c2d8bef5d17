import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function BottomInset() {
	return <View style={{ height: useSafeAreaInsets().bottom }} />;
}
