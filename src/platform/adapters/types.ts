import type { DraftStore } from '../draft-store/types';
import type { Lifecycle } from '../lifecycle/types';
import type { Network } from '../network/types';
import type { SecretStore } from '../secret-store/types';
import type { SqliteDriver } from '../sqlite/types';

/** The device capabilities that an entry point hands to `Root`. */
export interface Adapters {
	readonly draftStore: DraftStore | null;
	/** Returns a random UUID. */
	readonly generateId: () => string;
	readonly lifecycle: Lifecycle;
	readonly network: Network;
	readonly secretStore: SecretStore;
	readonly sqliteDriver: SqliteDriver;
}
