import { useMutation, useQuery } from '@tanstack/react-query';

import { DEVICE_NAME } from '@/platform/device-name';
import { loadAccount } from '@/runtime/account-loading';
import {
	type LinkProof,
	loadLinkRequest,
	requestMagicLink,
	type SignInContext,
	signInWithLink,
	signInWithPassword,
} from '@/services/account/sign-in';
import type { LoginRequest } from '@common/api/auth';

import { useRuntime } from './use-runtime';

const LINK_REQUEST_QUERY_KEY = ['link-request'];

export type SignInAction =
	| ({ readonly method: 'password'; readonly serverUrl: string } & LoginRequest)
	| { readonly method: 'mail'; readonly serverUrl: string; readonly email: string }
	| { readonly method: 'link'; readonly proof: LinkProof };

export type SignInFlow = ReturnType<typeof useSignInFlow>;

export function useSignInContext(): SignInContext {
	const { journal, adapters } = useRuntime();
	const platform = process.env.EXPO_OS === 'web' ? 'web' : 'phone';
	return { journal, secretStore: adapters.secretStore, deviceName: DEVICE_NAME, platform };
}

/** One mutation serves every way to sign in, so the screen shows only the latest failure. */
export function useSignInFlow() {
	const runtime = useRuntime();
	const { queryClient } = runtime;
	const context = useSignInContext();
	const linkRequest = useQuery({
		queryKey: LINK_REQUEST_QUERY_KEY,
		queryFn: () => loadLinkRequest(context),
		gcTime: 0,
	});
	const mutation = useMutation({
		gcTime: 0,
		async mutationFn(action: SignInAction) {
			if (action.method === 'mail') {
				const request = await requestMagicLink(context, action.serverUrl, action.email);
				queryClient.setQueryData(LINK_REQUEST_QUERY_KEY, request);
				return;
			}
			if (action.method === 'link') await signInWithLink(context, action.proof);
			else
				await signInWithPassword(context, action.serverUrl, {
					email: action.email,
					password: action.password,
				});
			await loadAccount(runtime);
		},
	});
	return {
		isLoading: linkRequest.isPending,
		linkRequest: linkRequest.data ?? null,
		busyMethod: mutation.isPending ? mutation.variables.method : null,
		error: mutation.error,
		runAction: mutation.mutate,
		closeLinkRequest() {
			mutation.reset();
			queryClient.setQueryData(LINK_REQUEST_QUERY_KEY, null);
		},
	};
}
