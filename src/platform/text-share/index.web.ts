import { runSystemDialog } from '../system-dialog';
import type * as NativeModule from './index';

async function shareWithBrowser(text: string): Promise<void> {
	try {
		await runSystemDialog(() => navigator.share({ text }));
	} catch (error) {
		const isCancelled = error instanceof DOMException && error.name === 'AbortError';
		if (!isCancelled) throw error;
	}
}

export const shareText: typeof NativeModule.shareText =
	'share' in navigator ? shareWithBrowser : null;
