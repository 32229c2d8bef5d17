import type { SecretStore } from '@/platform/secret-store/types';

export function createMemorySecretStore(secrets = new Map<string, string>()): SecretStore {
	return {
		getSecret: async (name) => secrets.get(name) ?? null,
		setSecret: async (name, value) => void secrets.set(name, value),
		deleteSecret: async (name) => void secrets.delete(name),
	};
}
