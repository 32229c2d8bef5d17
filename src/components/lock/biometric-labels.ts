import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';

export const BIOMETRIC_LABELS = {
	faceId: { label: 'Unlock with Face ID', icon: ScanFace },
	touchId: { label: 'Unlock with Touch ID', icon: FingerprintPattern },
	other: { label: 'Unlock with fingerprint or face', icon: FingerprintPattern },
};
