import type { DraftStore } from '../draft-store/types';
import type { Lifecycle } from '../lifecycle/types';
import type { LocationSource } from '../location/types';
import type { ActivitySource, StepSource } from '../motion/types';
import type { MusicSource } from '../music/types';
import type { Network } from '../network/types';
import type { SecretStore } from '../secret-store/types';
import type { SqliteDriver } from '../sqlite/types';

/** The device capabilities that an entry point hands to `Root`. */
export interface Adapters {
	readonly draftStore: DraftStore | null;
	/** Returns a random UUID. */
	readonly generateId: () => string;
	readonly lifecycle: Lifecycle;
	readonly activitySource: ActivitySource | null;
	readonly locationSource: LocationSource;
	readonly musicSource: MusicSource;
	readonly stepSource: StepSource | null;
	readonly network: Network;
	readonly secretStore: SecretStore;
	readonly sqliteDriver: SqliteDriver;
}
