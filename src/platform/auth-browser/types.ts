export interface AuthBrowser {
	/** The address that opens the app's route `path`. */
	getRedirectUri(path: string): string;
	/**
	 * Shows the consent page at `url`. Resolves to the redirect's query where the system hands it to
	 * the caller, and to null where the writer cancels or the redirect opens the route by itself.
	 */
	openConsentPage(url: string, redirectUri: string): Promise<URLSearchParams | null>;
}
