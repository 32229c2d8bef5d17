import { UserError } from '@/errors/user-error';

export const MAX_ENTRY_PHOTOS = 10;
export const MAX_PHOTO_BYTES = 50 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 100_000_000;

const MESSAGES = {
	empty: 'The file is empty.',
	unsupported: 'The file is not a JPEG, PNG, WebP or HEIC photo.',
	truncated: 'The file is incomplete: its end is missing.',
	damaged: 'The photo is damaged and cannot be opened.',
	tooManyBytes: 'The photo is larger than 50 MB.',
	tooManyPixels: 'The photo is larger than 100 megapixels.',
	tooManyPhotos: `An entry holds up to ${MAX_ENTRY_PHOTOS} photos.`,
};

/** A file that cannot become a photo. */
export class PhotoError extends UserError {
	override name = 'PhotoError';
	readonly reason: keyof typeof MESSAGES;

	constructor(reason: keyof typeof MESSAGES) {
		super(MESSAGES[reason]);
		this.reason = reason;
	}
}
