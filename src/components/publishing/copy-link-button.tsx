import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';

import { Button } from '../ui/button';

/** Reports its result in its own label, since a toast is drawn beneath an open sheet. */
export function CopyLinkButton({ url }: { readonly url: string }) {
	const {
		data: isCopied,
		isError,
		mutate,
	} = useMutation({ mutationFn: () => setStringAsync(url) });
	const idleLabel = isError || isCopied === false ? 'Couldn’t copy' : 'Copy link';
	return (
		<Button
			isCompact
			icon={isCopied ? Check : Copy}
			label={isCopied ? 'Copied' : idleLabel}
			onPress={mutate}
		/>
	);
}
