/** One long poll's interest in an account. A change that precedes `waitForChange` is retained. */
export class ChangeSubscription {
	private hasPendingChange = false;
	private isClosed = false;
	private resumeWaiter: (() => void) | undefined;

	constructor(private readonly onClose: () => void) {}

	signalChange(): void {
		this.hasPendingChange = true;
		this.resumeWaiter?.();
	}

	/** Resolves to false if the subscription closed without a change. */
	async waitForChange(): Promise<boolean> {
		if (!this.hasPendingChange && !this.isClosed) {
			await new Promise<void>((resolve) => (this.resumeWaiter = resolve));
		}
		const { hasPendingChange } = this;
		this.hasPendingChange = false;
		return hasPendingChange;
	}

	close(): void {
		if (this.isClosed) return;
		this.isClosed = true;
		this.onClose();
		this.resumeWaiter?.();
	}
}
