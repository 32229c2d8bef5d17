import { modelName, osName } from 'expo-device';

/** Shown in the account's device list. The model, because a device's own name often holds a person's. */
export const DEVICE_NAME =
	process.env.EXPO_OS === 'web' ? `Browser on ${osName ?? 'a computer'}` : (modelName ?? 'Phone');
