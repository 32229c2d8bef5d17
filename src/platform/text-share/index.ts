import { Share } from 'react-native';

/** Opens the system's share sheet with `text`. Null where the platform has none. */
export const shareText: ((text: string) => Promise<void>) | null = async (text) => {
	await Share.share({ message: text });
};
