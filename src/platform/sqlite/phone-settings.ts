/**
 * Larger pages speed up a first sync and slow each autosave. This is part of the database format:
 * SQLCipher opens a file only with the page size that wrote it.
 */
export const PHONE_PAGE_BYTES = 8192;

/**
 * 64 MB, which only a first sync or an import reaches: each of their commits rewrites the same index
 * pages, and a checkpoint copies a page once. The WAL is emptied whenever writing pauses.
 */
export const PHONE_CHECKPOINT_PAGE_COUNT = 8000;
