import { describeError } from '@/errors/user-error';

import { Text } from '../ui/text';

export function ErrorMessage({ error }: { readonly error: unknown }) {
	if (!error) return null;
	return (
		<Text role="alert" variant="detail" tone="danger" className="px-1">
			{describeError(error)}
		</Text>
	);
}
