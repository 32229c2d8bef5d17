import { isSystemDialogOpen } from '../system-dialog';
import type { AppVisibility } from './types';

export const appVisibility: AppVisibility = {
	getVisibility() {
		if (document.visibilityState === 'visible') return 'visible';
		return isSystemDialogOpen() ? 'behindDialog' : 'hidden';
	},
	// A page has no control over the browser's tab previews.
	setSwitcherProtection: async () => undefined,
};
