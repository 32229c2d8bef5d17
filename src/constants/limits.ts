export const MAX_ENTRY_LENGTH = 100_000;
export const ENTRY_TOO_LONG_MESSAGE = 'An entry holds up to 100,000 characters.';
