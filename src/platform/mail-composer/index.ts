import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Platform } from 'react-native';

import { getCacheFile } from '../output-files/cache-file';
import { runSystemDialog } from '../system-dialog';
import type { MailComposer } from './types';

export const mailComposer: MailComposer = {
	htmlSupport: Platform.OS === 'ios' ? 'text' : 'none',
	isAvailable: isAvailableAsync,
	async composeMessage({ subject, text, html, attachments }) {
		// The status is not used: Android reports "sent" whatever the writer did.
		await runSystemDialog(() =>
			composeAsync({
				subject,
				body: html ?? text,
				isHtml: html !== undefined,
				attachments: attachments.map((address) => getCacheFile(address).uri),
			}),
		);
		return 'opened';
	},
};
