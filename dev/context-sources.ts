import { sample } from 'es-toolkit/array';

import type { ActivitySource, StepSource } from '@/platform/motion/types';
import type { MusicSource } from '@/platform/music/types';

const MILLISECONDS_PER_STEP = 9000;
const TRACKS = [
	{ musicTitle: 'Gymnopédie No. 1', musicArtist: 'Erik Satie' },
	{ musicTitle: 'Clair de lune', musicArtist: 'Claude Debussy' },
];

export const fakeStepSource: StepSource = {
	getStepCount: async (startTime, endTime) =>
		Math.round((endTime - startTime) / MILLISECONDS_PER_STEP),
};

export const fakeActivitySource: ActivitySource = {
	getActivity: async () => sample(['stationary', 'walking', 'cycling'] as const),
};

export const fakeMusicSource: MusicSource = {
	isAvailable: true,
	getNowPlaying: async () => sample(TRACKS),
};
