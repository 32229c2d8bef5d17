import { z } from 'zod';

import { MAX_PHOTO_LOOKUP_IDS } from './limits';
import { keyIdSchema, uuidSchema } from './primitives';

/** The client makes every variant. `display` is the 2,560 px copy. */
export const photoVariantSchema = z.enum(['thumbnail', 'display', 'original']);
export type PhotoVariant = z.infer<typeof photoVariantSchema>;

/** Path parameters of `GET /photos/:photoId/:variant`, which answers the bytes or `not_found`. */
export const photoAddressSchema = z.object({ photoId: uuidSchema, variant: photoVariantSchema });
export type PhotoAddress = z.infer<typeof photoAddressSchema>;

/** Response header of a download that names the key of encrypted bytes. Absent for plaintext. */
export const PHOTO_KEY_ID_HEADER = 'x-key-id';

/** Name of the only part in the multipart body of `POST /photos`. */
export const PHOTO_FILE_FIELD = 'file';

/**
 * Query string of `POST /photos` → PhotoUploadResponse. Repeating an upload is safe.
 * Without `keyId` the bytes must be JPEG, PNG, WebP, GIF or HEIF; with it they are opaque and
 * replace a plaintext file of the same variant. Errors: `unsupported_media_type`, `too_large`,
 * `quota_exceeded`, `encryption_required`, `unknown_key`, `storage_full`.
 */
export const photoUploadQuerySchema = z.object({
	photoId: uuidSchema,
	variant: photoVariantSchema.default('display'),
	keyId: keyIdSchema.optional(),
});

/** `remoteKey` equals `photoId`. */
export const photoUploadResponseSchema = z.object({ remoteKey: z.string() });
export type PhotoUploadResponse = z.infer<typeof photoUploadResponseSchema>;

/** `POST /photos/lookup` → PhotoLookupResponse. */
export const photoLookupRequestSchema = z.object({
	photoIds: z.array(uuidSchema).max(MAX_PHOTO_LOOKUP_IDS),
});

export const storedPhotoSchema = photoAddressSchema.extend({
	keyId: keyIdSchema.nullable(),
	byteCount: z.int(),
});
export type StoredPhoto = z.infer<typeof storedPhotoSchema>;

/** One item for each stored variant of the requested photos. */
export const photoLookupResponseSchema = z.object({ photos: z.array(storedPhotoSchema) });
export type PhotoLookupResponse = z.infer<typeof photoLookupResponseSchema>;
