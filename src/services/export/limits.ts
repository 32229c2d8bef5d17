export const MAX_ENTRIES_PER_VOLUME = 500;

/** With base64's third on top, this fits the 25 MB that common mail services take. */
export const MAX_MESSAGE_BYTES = 18_000_000;
export const MESSAGE_TOO_LARGE =
	'That is too much for one message. Choose fewer entries, or export them instead.';
