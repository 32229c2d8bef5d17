import {
	authenticateAsync,
	AuthenticationType,
	getEnrolledLevelAsync,
	SecurityLevel,
	supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import { runSystemDialog } from '../system-dialog';
import type { Biometrics } from './types';

export const biometrics: Biometrics | null = {
	async getKind() {
		if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
		if (Platform.OS !== 'ios') return 'other';
		const types = await supportedAuthenticationTypesAsync();
		return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
	},
	async authenticateUser() {
		const { success } = await runSystemDialog(() =>
			authenticateAsync({
				promptMessage: 'Unlock your journal',
				cancelLabel: 'Use passcode',
				// Otherwise the phone's own PIN would open the journal.
				disableDeviceFallback: true,
				fallbackLabel: '',
				biometricsSecurityLevel: 'strong',
			}),
		);
		return success;
	},
};
