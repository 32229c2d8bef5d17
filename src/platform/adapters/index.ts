import { randomUUID } from 'expo-crypto';

import { draftStore } from '../draft-store';
import { lifecycle } from '../lifecycle';
import { locationSource } from '../location';
import { activitySource, stepSource } from '../motion';
import { musicSource } from '../music';
import { network } from '../network';
import { secretStore } from '../secret-store';
import { sqliteDriver } from '../sqlite';
import type { Adapters } from './types';

export const deviceAdapters: Adapters = {
	draftStore,
	generateId: randomUUID,
	lifecycle,
	activitySource,
	locationSource,
	musicSource,
	stepSource,
	network,
	secretStore,
	sqliteDriver,
};
