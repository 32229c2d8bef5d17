import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_CLASS_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
/** A phone bundle, or a web chunk with its content hash. */
const BUNDLE_NAME_PATTERN = /(main\.jsbundle|index\.android\.bundle|[\w-]+-[0-9a-f]{32}\.js)$/;

function redactFrame({ filename, lineno, colno }: StackFrame, message: string): StackFrame[] {
	const bundleName = filename?.match(BUNDLE_NAME_PATTERN)?.[0];
	// A stack begins with the message, and Sentry reads a line like "at home:12:30" as a frame.
	if (!bundleName || colno === undefined || message.includes(`:${lineno}:`)) return [];
	return [{ filename: `app:///${bundleName}`, lineno, colno, in_app: true }];
}

function redactException({ type = '', value = '', stacktrace, mechanism }: Exception): Exception {
	return {
		type: ERROR_CLASS_PATTERN.test(type) ? type : 'Error',
		mechanism: { type: 'generic', handled: mechanism?.handled },
		stacktrace: { frames: stacktrace?.frames?.flatMap((frame) => redactFrame(frame, value)) },
	};
}

/** Copies an allowlist of fields. Messages are left out: a failed query quotes its parameters. */
export function redactEvent(event: ErrorEvent): ErrorEvent {
	const { type, event_id, timestamp, level, platform, release, environment, exception } = event;
	return {
		type,
		event_id,
		timestamp,
		level,
		platform,
		release,
		environment,
		exception: { values: exception?.values?.map(redactException) },
	};
}
