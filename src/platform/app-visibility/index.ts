import {
	allowScreenCaptureAsync,
	disableAppSwitcherProtectionAsync,
	enableAppSwitcherProtectionAsync,
	preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

import { isSystemDialogOpen } from '../system-dialog';
import type { AppVisibility } from './types';

const MAX_BLUR_INTENSITY = 1;

export const appVisibility: AppVisibility = {
	getVisibility() {
		// On iOS, dialogs and Control Centre only make the app `inactive`.
		if (AppState.currentState !== 'background') return 'visible';
		return Platform.OS === 'android' && isSystemDialogOpen() ? 'behindDialog' : 'hidden';
	},
	setSwitcherProtection(isProtected) {
		if (Platform.OS === 'ios') {
			return isProtected
				? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
				: disableAppSwitcherProtectionAsync();
		}
		return isProtected ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
	},
};
