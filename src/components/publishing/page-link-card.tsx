import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { shareText } from '@/platform/text-share';

import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { ErrorMessage } from '../ui/error-message';
import { Text } from '../ui/text';
import { CopyLinkButton } from './copy-link-button';
import { openLink } from './link-actions';

export function PageLinkCard({ url }: { readonly url: string }) {
	const share = useMutation({ mutationFn: async () => shareText?.(url) });
	return (
		<Card className="gap-2 p-5">
			<Text variant="label">Anyone with this link can read it</Text>
			<Text selectable testID="public-url" variant="strong">
				{url}
			</Text>
			<View className="flex-row flex-wrap gap-2 pt-2">
				<CopyLinkButton url={url} />
				<Button isCompact variant="secondary" label="Open" onPress={() => openLink(url)} />
				{shareText && (
					<Button isCompact variant="secondary" label="Send" onPress={share.mutate} />
				)}
			</View>
			<ErrorMessage error={share.error} />
		</Card>
	);
}
