// Gives Jest's global object the gaps and the polyfills of a phone.
const { MISSING_GLOBALS, MISSING_METHODS, MISSING_STATIC_MEMBERS } = require('../../hermes.shared');

const { FormData, URL, URLSearchParams, fetch } = globalThis;
jest.requireActual('react-native/Libraries/Core/setUpXHR');
// Expo has replaced these four, and on a phone it also patches AbortSignal.
Object.assign(globalThis, { FormData, URL, URLSearchParams, fetch });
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
