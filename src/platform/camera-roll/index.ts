import type { CameraRoll } from './types';

/** Only the watch's "Last photo" reads it, so only iOS has one; see `index.ios.ts`. */
export const cameraRoll: CameraRoll | null = null;
