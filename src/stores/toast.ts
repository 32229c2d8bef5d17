import Toast from 'react-native-toast-message';

import { describeError } from '@/errors/user-error';

const BRIEF_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

export interface ToastAction {
	readonly label: string;
	readonly onPress: () => void;
}

export function showToast(message: string, action?: ToastAction): void {
	Toast.show({
		type: 'info',
		text1: message,
		props: { action },
		visibilityTime: action ? LONG_DURATION_MS : BRIEF_DURATION_MS,
	});
}

export function showErrorToast(error: unknown): void {
	Toast.show({
		type: 'error',
		text1: describeError(error),
		props: {},
		visibilityTime: LONG_DURATION_MS,
	});
}
