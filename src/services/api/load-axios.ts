import type * as Axios from 'axios';

let loadedModule: typeof Axios | undefined;

/** The only `import()` of axios: with a second one, Metro moves it into the first-screen bundle. */
export async function loadAxios() {
	return (loadedModule ??= await import('axios'));
}
