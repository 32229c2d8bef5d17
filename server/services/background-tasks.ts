import type { Logger } from 'pino';

/** Work that outlives its request. Failures are logged, and shutdown waits for the rest. */
export class BackgroundTasks {
	private readonly pendingTasks = new Set<Promise<unknown>>();

	constructor(private readonly logger: Logger) {}

	startTask(failureMessage: string, task: () => Promise<unknown>): void {
		const pendingTask = task()
			.catch((error: unknown) => this.logger.error({ err: error }, failureMessage))
			.finally(() => this.pendingTasks.delete(pendingTask));
		this.pendingTasks.add(pendingTask);
	}

	async waitUntilIdle(): Promise<void> {
		while (this.pendingTasks.size > 0) await Promise.all(this.pendingTasks);
	}
}
