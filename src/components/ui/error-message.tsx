import { describeError } from '@/errors/user-error';

import { Announcement } from './announcement';
import { Text } from './text';

/** A red line in a form; nothing without a `message`. */
export function ErrorText({ message }: { readonly message: string | undefined }) {
	if (!message) return null;
	return (
		<>
			<Announcement message={message} />
			<Text role="alert" variant="detail" tone="danger" className="px-1">
				{message}
			</Text>
		</>
	);
}

interface ErrorMessageProps {
	readonly error: unknown;
	readonly fallback?: string;
}

export function ErrorMessage({ error, fallback }: ErrorMessageProps) {
	return <ErrorText message={error ? describeError(error, fallback) : undefined} />;
}
