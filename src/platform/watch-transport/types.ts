/** The link to the paired watch. Every message is JSON text, and may be lost, repeated or late. */
export interface WatchTransport {
	/** Sends what `handler` resolves to as the reply. Returns the function that unsubscribes. */
	onMessage(handler: (message: unknown) => Promise<string>): () => void;
	/** A watch was paired, got the app or came into range, so it may lack the last snapshot. */
	onConnectionChange(listener: () => void): () => void;
	/** Replaces the previous snapshot, whether or not that one was delivered. */
	sendSnapshot(json: string): void;
}
