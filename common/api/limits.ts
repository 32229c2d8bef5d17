import { DAY_MS, MINUTE_MS } from '../time-zone';

const MEBIBYTE = 1024 * 1024;

/** UTF-8 bytes of one payload: ten encrypted 100,000-character versions in the worst case. */
export const MAX_PAYLOAD_BYTES = 8 * MEBIBYTE;
export const MAX_TOMBSTONE_BYTES = MEBIBYTE;
/** Body of `POST /sync` and `PUT /entries/:id`. Fits one maximal record after JSON escaping. */
export const MAX_PUSH_BYTES = 20 * MEBIBYTE;
export const MAX_PUSH_RECORDS = 1000;
export const MAX_RECORD_PHOTOS = 2000;
/** A pull page ends with the row that reaches this many payload bytes. */
export const PULL_PAGE_BYTES = 2 * MEBIBYTE;
export const MAX_PULL_ROWS = 2000;
export const MAX_KNOWN_WRITE_IDS = 100;
/** Below the 60-second idle timeout of common proxies. */
export const MAX_LONG_POLL_SECONDS = 50;

/** A 50 MB original plus encryption overhead. */
export const MAX_PHOTO_UPLOAD_BYTES = 51 * MEBIBYTE;
export const MAX_PHOTO_LOOKUP_IDS = 1000;

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 256;
export const MAX_DEVICE_NAME_LENGTH = 100;
export const VERIFICATION_CODE_LENGTH = 8;
export const MAX_VERIFICATION_ATTEMPTS = 5;
export const MAGIC_LINK_LIFETIME_MS = 15 * MINUTE_MS;
/** Age up to which a session may set a password without `currentPassword`. */
export const FRESH_SESSION_MS = 15 * MINUTE_MS;

export const TRASH_RETENTION_DAYS = 30;
export const TRASH_RETENTION_MS = TRASH_RETENTION_DAYS * DAY_MS;
/** Time for which a photo that no record references is kept: an upload can precede its record. */
export const PHOTO_GRACE_PERIOD_MS = 30 * DAY_MS;
/** A cursor whose write was superseded longer ago than this gets a 410. */
export const WRITE_LOG_RETENTION_MS = 90 * DAY_MS;
