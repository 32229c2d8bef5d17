import type { PickedPhoto } from '../photo-picker/types';

/** Access to selected photos only is `denied`: the newest of those is not the newest photo. */
export type CameraRollAccess = 'granted' | 'undetermined' | 'denied';

/** The phone's own photos, read without a picker. */
export interface CameraRoll {
	getAccess(): Promise<CameraRollAccess>;
	/** Prompts, or opens the system's settings if the prompt has been answered. */
	requestAccess(): Promise<void>;
	/** The newest photo taken at or before `time`, in Unix milliseconds. It never prompts. */
	findNewestPhoto(time: number): Promise<PickedPhoto | null>;
}
