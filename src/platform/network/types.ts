export interface Network {
	/** Whether the device has a connection; a server may still be unreachable. */
	isOnline(): Promise<boolean>;
	/** Returns the function that ends the subscription. */
	onOnlineChange(listener: (isOnline: boolean) => void): () => void;
}
