// What phones lack: Hermes 250829098 with the polyfills of React Native 0.86 and Expo SDK 57.
// ESLint forbids it in the app's code, and Jest removes it beneath the app and its libraries.
const globals = require('globals');

const PROVIDED_GLOBALS = `
	AbortController AbortSignal DOMException FormData Headers URL URLSearchParams WebSocket
	XMLHttpRequest TextDecoder TextDecoderStream TextEncoder TextEncoderStream
	ReadableStream TransformStream WritableStream atob btoa console fetch performance structuredClone
	setTimeout clearTimeout setInterval clearInterval queueMicrotask
	requestAnimationFrame cancelAnimationFrame requestIdleCallback cancelIdleCallback
`.split(/\s+/);

/** Node has these, so a test could use them unnoticed. */
exports.MISSING_GLOBALS = [
	'BroadcastChannel',
	'CompressionStream',
	'DecompressionStream',
	'FinalizationRegistry',
	'MessageChannel',
	'SharedArrayBuffer',
	'WebAssembly',
	'crypto',
];

/** Also those that exist only in part, such as `window`, `navigator` and a `Blob` that refuses bytes. */
exports.UNUSABLE_GLOBALS = [
	...new Set([...Object.keys(globals.browser), ...exports.MISSING_GLOBALS, 'Buffer', 'Iterator']),
].filter((name) => !PROVIDED_GLOBALS.includes(name));

exports.MISSING_STATIC_MEMBERS = {
	Array: ['fromAsync'],
	Intl: [
		'DisplayNames',
		'DurationFormat',
		'ListFormat',
		'Locale',
		'PluralRules',
		'RelativeTimeFormat',
		'Segmenter',
		'supportedValuesOf',
	],
	Map: ['groupBy'],
	Object: ['groupBy'],
	Uint8Array: ['fromBase64', 'fromHex'],
};

exports.MISSING_METHODS = {
	AbortSignal: ['throwIfAborted'],
	Array: ['toSorted'],
	ArrayBuffer: ['transfer', 'transferToFixedLength'],
	Uint8Array: ['toBase64', 'toHex'],
};
