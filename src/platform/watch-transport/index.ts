import type { WatchTransport } from './types';

/** An Apple Watch pairs only with an iPhone; see `index.ios.ts`. */
export const watchTransport: WatchTransport | null = null;
