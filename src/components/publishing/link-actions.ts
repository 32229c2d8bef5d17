import { Linking } from 'react-native';

import { UserError } from '@/errors/user-error';
import { showErrorToast } from '@/stores/toast';

export function openLink(url: string): void {
	Linking.openURL(url).catch(() =>
		showErrorToast(new UserError('This link could not be opened.')),
	);
}

export function formatLink(url: string): string {
	return url.replace(/^https?:\/\/(www\.)?/, '');
}
