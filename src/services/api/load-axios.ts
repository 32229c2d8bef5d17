/** The only `import()` of axios: with a second one, Metro moves it into the first-screen bundle. */
export function loadAxios() {
	return import('axios');
}
