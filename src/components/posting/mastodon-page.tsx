import { skipToken, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useDeviceValue } from '@/hooks/use-device-value';
import { useRuntime } from '@/hooks/use-runtime';
import { SHARING_QUERY_KEY } from '@/hooks/use-sharing';
import { completeAuthorization } from '@/services/mastodon/connection';
import { MASTODON_ACCOUNT } from '@/services/publishing/sharing-values';

import { Page } from '../layout/page';
import { LoadingView } from '../ui/status-view';
import { ConnectForm } from './connect-form';
import { ConnectionDetails } from './connection-details';

/** Connects and disconnects Mastodon. It is also the OAuth redirect's target. */
export function MastodonPage() {
	const { state, code, entryId } = useLocalSearchParams<{
		state?: string;
		code?: string;
		entryId?: string;
	}>();
	const { journal, adapters } = useRuntime();
	const context = { journal, secretStore: adapters.secretStore };
	const [account] = useDeviceValue(MASTODON_ACCOUNT);
	// A query, so that the single-use code is exchanged once however often the page mounts.
	const {
		data: returnEntryId,
		error,
		isLoading,
	} = useQuery({
		queryKey: [SHARING_QUERY_KEY, 'authorization', state, code],
		queryFn: state ? () => completeAuthorization(context, { state, code }) : skipToken,
		refetchOnWindowFocus: false,
		retryOnMount: false,
	});
	useEffect(() => {
		if (returnEntryId) router.dismissTo(`/entry/${returnEntryId}/post`);
		else if (returnEntryId === null) router.setParams({ state: undefined, code: undefined });
	}, [returnEntryId]);

	const isReady = account !== undefined && !isLoading;
	return (
		<Page title="Mastodon">
			{!isReady && <LoadingView message="Connecting…" />}
			{isReady && account && <ConnectionDetails context={context} handle={account.handle} />}
			{isReady && !account && (
				<ConnectForm context={context} entryId={entryId} authorizationError={error} />
			)}
		</Page>
	);
}
