export type BiometricKind = 'faceId' | 'touchId' | 'other';

export interface Biometrics {
	/** Null if the device has no sensor or nothing is enrolled. */
	getKind(): Promise<BiometricKind | null>;
	/** False if the check failed or was cancelled. */
	authenticateUser(): Promise<boolean>;
}
