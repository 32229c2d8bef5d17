import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { RequestError } from '@/errors/request-error';
import { deleteAccountSecrets, loadAccount } from '@/runtime/account-loading';
import {
	deleteAccount,
	fetchAccount,
	fetchDevices,
	revokeDevice,
	savePassword,
} from '@/services/account/account-requests';
import { requestMagicLink } from '@/services/account/sign-in';
import { apiClient, useAccountStore } from '@/stores/account-store';
import { useSyncStore } from '@/stores/sync-store';
import { showErrorToast } from '@/stores/toast';
import type { SetPasswordRequest } from '@common/api/account';

import { useRuntime } from './use-runtime';
import { useSignInContext } from './use-sign-in';

const ACCOUNT_QUERY_KEY = ['account', 'details'];
const DEVICES_QUERY_KEY = ['account', 'devices'];

export function useAccountQuery() {
	return useQuery({
		queryKey: ACCOUNT_QUERY_KEY,
		queryFn: () => fetchAccount(apiClient),
		gcTime: 0,
	});
}

export function useDevicesQuery() {
	return useQuery({
		queryKey: DEVICES_QUERY_KEY,
		queryFn: () => fetchDevices(apiClient),
		gcTime: 0,
	});
}

export function useDeviceRevocation() {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (deviceId: string) => revokeDevice(apiClient, deviceId),
		onError: showErrorToast,
		onSettled: () => queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY }),
	});
}

export function usePasswordChange() {
	const queryClient = useQueryClient();
	return useMutation({
		gcTime: 0,
		mutationFn: (request: SetPasswordRequest) => savePassword(apiClient, request),
		onSettled: () => void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
	});
}

/** Mails a link and ends this session, so that the next one is fresh enough to set a password. */
export function useReauthentication() {
	const context = useSignInContext();
	return useMutation({
		async mutationFn() {
			const { account } = useAccountStore.getState();
			if (!account) throw new RequestError('unauthorized');
			await requestMagicLink(context, account.serverUrl, account.email);
			await apiClient.sendRequest({ method: 'POST', path: '/auth/logout' });
			useAccountStore.setState({ token: null, signInReason: 'expired' });
		},
	});
}

export function useAccountDeletion(onSuccess: () => void) {
	const runtime = useRuntime();
	return useMutation({
		onSuccess,
		async mutationFn() {
			await useSyncStore.getState().syncNow?.();
			// Stops the long poll, whose 401 would lead to Sign-in. `loadAccount` restores the mode.
			useAccountStore.setState({ syncMode: 'off' });
			try {
				await deleteAccount(runtime.journal, apiClient);
				await deleteAccountSecrets(runtime);
			} finally {
				await loadAccount(runtime);
			}
		},
	});
}
