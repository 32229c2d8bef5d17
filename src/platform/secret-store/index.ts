import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from './types';

// Watch actions are committed while the phone is locked in a pocket.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secretStore: SecretStore = {
	getSecret: (name) => SecureStore.getItemAsync(name, OPTIONS),
	setSecret: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
	deleteSecret: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
