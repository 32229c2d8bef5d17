/**
 * Larger pages speed up a first sync and slow each autosave. This is part of the database format:
 * SQLCipher opens a file only with the page size that wrote it.
 */
export const PHONE_PAGE_BYTES = 8192;
