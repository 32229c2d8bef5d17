import type { AppVisibility } from '../app-visibility/types';
import type { Biometrics } from '../biometrics/types';
import type { CameraRoll } from '../camera-roll/types';
import type { CrashReporter } from '../crash-reporter/types';
import type { AppUpdater } from '../app-updater/types';
import type { AesGcm } from '../aes-gcm/types';
import type { DraftStore } from '../draft-store/types';
import type { ImageCodec } from '../image-codec/types';
import type { Lifecycle } from '../lifecycle/types';
import type { LocationSource } from '../location/types';
import type { ActivitySource, StepSource } from '../motion/types';
import type { MusicSource } from '../music/types';
import type { Network } from '../network/types';
import type { Notifications } from '../notifications/types';
import type { PhotoFiles } from '../photo-files/types';
import type { PhotoPicker } from '../photo-picker/types';
import type { PushGateway } from '../push-gateway/types';
import type { SecretStore } from '../secret-store/types';
import type { SqliteDriver } from '../sqlite/types';
import type { WatchTransport } from '../watch-transport/types';

/** The device capabilities that an entry point hands to `Root`. */
export interface Adapters {
	readonly appVisibility: AppVisibility;
	readonly biometrics: Biometrics | null;
	readonly cameraRoll: CameraRoll | null;
	readonly crashReporter: CrashReporter | null;
	readonly appUpdater: AppUpdater | null;
	readonly aesGcm: AesGcm;
	readonly draftStore: DraftStore | null;
	/** Returns a random UUID. */
	readonly generateId: () => string;
	readonly imageCodec: ImageCodec;
	readonly lifecycle: Lifecycle;
	readonly activitySource: ActivitySource | null;
	readonly locationSource: LocationSource;
	readonly musicSource: MusicSource;
	readonly stepSource: StepSource | null;
	readonly network: Network;
	readonly notifications: Notifications | null;
	readonly photoFiles: PhotoFiles;
	readonly photoPicker: PhotoPicker;
	readonly pushGateway: PushGateway | null;
	readonly secretStore: SecretStore;
	readonly sqliteDriver: SqliteDriver;
	readonly watchTransport: WatchTransport | null;
}
