import { Share } from 'react-native';

import { runSystemDialog } from '../system-dialog';

/** Opens the system's share sheet with `text`. Null where the platform has none. */
export const shareText: ((text: string) => Promise<void>) | null = async (text) => {
	await runSystemDialog(() => Share.share({ message: text }));
};
