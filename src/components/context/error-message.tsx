import { describeError } from '@/errors/user-error';

import { Text } from '../ui/text';

interface ErrorMessageProps {
	readonly error: Error | null;
	readonly fallback?: string;
}

export function ErrorMessage({ error, fallback }: ErrorMessageProps) {
	if (!error) return null;
	return (
		<Text role="alert" variant="detail" tone="danger" className="px-1">
			{describeError(error, fallback)}
		</Text>
	);
}
