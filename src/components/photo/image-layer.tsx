import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Covers its parent. The disk cache is off, since it would outlive a deleted photo. */
export function ImageLayer({ uri }: { readonly uri: string }) {
	return (
		<Image
			testID="photo-layer"
			source={{ uri }}
			recyclingKey={uri}
			cachePolicy="memory"
			contentFit="cover"
			style={StyleSheet.absoluteFill}
		/>
	);
}
