/** Small secrets, under 2 KB each. Names use letters, digits, `.`, `-` and `_`. Failures reject. */
export interface SecretStore {
	getSecret(name: string): Promise<string | null>;
	setSecret(name: string, value: string): Promise<void>;
	deleteSecret(name: string): Promise<void>;
}
