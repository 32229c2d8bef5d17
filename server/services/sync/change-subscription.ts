import type { PlannedPush, PushReceipt } from './apply-pushes';

/** A push that this process has committed, from which a long poll can answer without a query. */
export interface CommittedPush {
	readonly push: PlannedPush;
	readonly receipt: PushReceipt;
}

/** One long poll's interest in an account. A change that precedes `waitForChange` is retained. */
export class ChangeSubscription {
	private pendingChange: CommittedPush | 'unknown' | undefined;
	private isClosed = false;
	private resumeWaiter: (() => void) | undefined;

	constructor(private readonly onClose: () => void) {}

	signalChange(committedPush?: CommittedPush): void {
		this.pendingChange = (!this.pendingChange && committedPush) || 'unknown';
		this.resumeWaiter?.();
	}

	/** Resolves to the push if that was the only change, and to undefined if the subscription closed without one. */
	async waitForChange(): Promise<CommittedPush | 'unknown' | undefined> {
		if (!this.pendingChange && !this.isClosed) {
			await new Promise<void>((resolve) => (this.resumeWaiter = resolve));
		}
		const { pendingChange } = this;
		this.pendingChange = undefined;
		return pendingChange;
	}

	close(): void {
		if (this.isClosed) return;
		this.isClosed = true;
		this.onClose();
		this.resumeWaiter?.();
	}
}
