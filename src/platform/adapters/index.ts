import { randomUUID } from 'expo-crypto';

import { appVisibility } from '../app-visibility';
import { biometrics } from '../biometrics';
import { cameraRoll } from '../camera-roll';
import { startCrashReporter } from '../crash-reporter';
import { appUpdater } from '../app-updater';
import { aesGcm } from '../aes-gcm';
import { draftStore } from '../draft-store';
import { imageCodec } from '../image-codec';
import { lifecycle } from '../lifecycle';
import { locationSource } from '../location';
import { activitySource, stepSource } from '../motion';
import { musicSource } from '../music';
import { network } from '../network';
import { notifications } from '../notifications';
import { photoFiles } from '../photo-files';
import { photoPicker } from '../photo-picker';
import { secretStore } from '../secret-store';
import { sqliteDriver } from '../sqlite';
import { watchTransport } from '../watch-transport';
import type { Adapters } from './types';

export const deviceAdapters: Adapters = {
	appVisibility,
	biometrics,
	cameraRoll,
	crashReporter: startCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
	appUpdater,
	aesGcm,
	draftStore,
	generateId: randomUUID,
	imageCodec,
	lifecycle,
	activitySource,
	locationSource,
	musicSource,
	stepSource,
	network,
	notifications,
	photoFiles,
	photoPicker,
	pushGateway: null,
	secretStore,
	sqliteDriver,
	watchTransport,
};
