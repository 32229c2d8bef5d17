export const DEFAULT_SERVER_URL: string | null =
	process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') || window.location.origin;
