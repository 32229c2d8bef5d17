import { setStringAsync } from 'expo-clipboard';

import { UserError } from '@/errors/user-error';
import { showErrorToast, showToast } from '@/stores/toast';

const COPY_ERROR = new UserError('The text could not be copied.');

/** Copies `text` to the clipboard and reports the result. */
export function copyText(text: string): void {
	setStringAsync(text).then(
		(isCopied) => (isCopied ? showToast('Copied') : showErrorToast(COPY_ERROR)),
		showErrorToast,
	);
}
