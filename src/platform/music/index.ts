import type { MusicSource } from './types';

/** Neither Expo nor the browser exposes what another app is playing. */
export const musicSource: MusicSource = { isAvailable: false, getNowPlaying: async () => null };
