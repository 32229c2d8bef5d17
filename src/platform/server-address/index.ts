/** Null in a build without EXPO_PUBLIC_API_URL: the writer names a server at sign-in. */
export const DEFAULT_SERVER_URL: string | null =
	process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') || null;
