import { randomUUID } from 'expo-crypto';

import { draftStore } from '../draft-store';
import { imageCodec } from '../image-codec';
import { lifecycle } from '../lifecycle';
import { locationSource } from '../location';
import { activitySource, stepSource } from '../motion';
import { musicSource } from '../music';
import { network } from '../network';
import { photoFiles } from '../photo-files';
import { photoPicker } from '../photo-picker';
import { secretStore } from '../secret-store';
import { sqliteDriver } from '../sqlite';
import type { Adapters } from './types';

export const deviceAdapters: Adapters = {
	draftStore,
	generateId: randomUUID,
	imageCodec,
	lifecycle,
	activitySource,
	locationSource,
	musicSource,
	stepSource,
	network,
	photoFiles,
	photoPicker,
	secretStore,
	sqliteDriver,
};
