// Gives Jest's global object the gaps and the polyfills of a phone.
const { MISSING_GLOBALS, MISSING_METHODS, MISSING_STATIC_MEMBERS } = require('../../hermes.shared');
const { AbortController, AbortSignal } = require('abort-controller/dist/abort-controller');
const { default: Blob } = require('react-native/Libraries/Blob/Blob');
const { Request, Response } = require('whatwg-fetch');

Object.assign(globalThis, { AbortController, AbortSignal, Blob, Request, Response });
require('expo/src/winter/AbortSignal').installAbortSignalPatch(AbortSignal);

function removeMembers(object, names) {
	for (const name of names) Reflect.deleteProperty(object, name);
}

removeMembers(globalThis, MISSING_GLOBALS);
for (const [owner, names] of Object.entries(MISSING_STATIC_MEMBERS))
	removeMembers(globalThis[owner], names);
for (const [owner, names] of Object.entries(MISSING_METHODS))
	removeMembers(globalThis[owner].prototype, names);

const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
removeMembers(iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype));

/** Hermes has no Buffer, from which @exodus/bytes would conclude that TextDecoder reads UTF-16. */
function requireWithoutBuffer(moduleName) {
	const { Buffer } = globalThis;
	globalThis.Buffer = undefined;
	try {
		return jest.requireActual(moduleName);
	} finally {
		globalThis.Buffer = Buffer;
	}
}

for (const name of ['base32', 'base64', 'encoding-lite', 'utf8']) {
	const moduleName = `@exodus/bytes/${name}.js`;
	jest.doMock(moduleName, () => requireWithoutBuffer(moduleName));
}
