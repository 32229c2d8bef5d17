import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { describeError } from '@/errors/user-error';

const BRIEF_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

export interface ToastAction {
	readonly label: string;
	readonly onPress: () => void;
}

function presentToast(type: 'info' | 'error', message: string, action?: ToastAction): void {
	const visibilityTime = action || type === 'error' ? LONG_DURATION_MS : BRIEF_DURATION_MS;
	Toast.show({ type, text1: message, props: { action }, visibilityTime });
	// VoiceOver and TalkBack do not announce the role `alert`.
	AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string, action?: ToastAction): void {
	presentToast('info', message, action);
}

export function showErrorToast(error: unknown): void {
	presentToast('error', describeError(error));
}
