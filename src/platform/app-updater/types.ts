/** Keeps the app's files on the device, so that it starts with no network. */
export interface AppUpdater {
	/** `onUpdateReady` is called once a newer version has been stored whole. */
	install(onUpdateReady: () => void): Promise<void>;
	checkForUpdate(): Promise<void>;
	/** Restarts into the stored version. Otherwise it applies when every window has closed. */
	applyUpdate(): void;
}
