import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { authBrowser } from '@/platform/auth-browser';
import { beginAuthorization, type MastodonContext } from '@/services/mastodon/connection';
import { mastodonOriginSchema } from '@/services/mastodon/instance';

import { Button } from '../ui/button';
import { ErrorMessage } from '../ui/error-message';
import { FormField } from '../ui/form-field';
import { Text } from '../ui/text';

const REDIRECT_PATH = '/settings/mastodon';

const resolver = zodResolver(z.object({ origin: mastodonOriginSchema }));

interface ConnectFormProps {
	readonly context: MastodonContext;
	/** The entry whose post the writer returns to. */
	readonly entryId: string | undefined;
	readonly authorizationError: Error | null;
}

export function ConnectForm({ context, entryId, authorizationError }: ConnectFormProps) {
	const { control, handleSubmit } = useForm({ resolver, defaultValues: { origin: '' } });
	const connection = useMutation({
		async mutationFn(origin: string) {
			const redirectUri = authBrowser.getRedirectUri(REDIRECT_PATH);
			const url = await beginAuthorization(context, { origin, redirectUri, entryId });
			const query = await authBrowser.openConsentPage(url, redirectUri);
			if (query) router.navigate(`${REDIRECT_PATH}?${query}`);
		},
	});
	const submitForm = handleSubmit(({ origin }) => connection.mutate(origin));
	return (
		<>
			<Text tone="muted" className="px-1">
				Post from an entry, and see its likes and shares here. You sign in on your own
				Mastodon server, and nothing is posted until you choose Post.
			</Text>
			<FormField
				control={control}
				name="origin"
				label="Mastodon server"
				placeholder="example.social"
				description="Or your handle, like @you@example.social."
				inputMode="email"
				autoCapitalize="none"
				autoComplete="off"
				autoCorrect={false}
				onSubmitEditing={() => void submitForm()}
			/>
			<ErrorMessage error={connection.isIdle ? authorizationError : connection.error} />
			<Button label="Connect" isBusy={connection.isPending} onPress={submitForm} />
		</>
	);
}
