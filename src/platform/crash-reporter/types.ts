export interface CrashReporter {
	/** Never throws and never waits. Uncaught errors are reported without this call. */
	reportError(error: unknown): void;
}
