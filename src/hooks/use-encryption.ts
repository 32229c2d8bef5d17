import { useMutation } from '@tanstack/react-query';

import { RequestError } from '@/errors/request-error';
import { getKeyContext, loadAccount } from '@/runtime/account-loading';
import type { ApiClient } from '@/services/api/api-client';
import type { KeyContext } from '@/services/encryption/stored-key';
import { apiClient, useAccountStore } from '@/stores/account-store';

import { useRuntime } from './use-runtime';

/** Runs a function of `key-setup.ts` for the signed-in account, then updates the account store. */
export function useKeyOperation<Result, Input = void>(
	operation: (context: KeyContext, api: ApiClient, input: Input) => Promise<Result>,
	onSuccess?: () => void,
) {
	const runtime = useRuntime();
	return useMutation({
		gcTime: 0,
		onSuccess,
		async mutationFn(input: Input) {
			const { account } = useAccountStore.getState();
			if (!account) throw new RequestError('unauthorized');
			try {
				return await operation(getKeyContext(runtime, account.userId), apiClient, input);
			} finally {
				await loadAccount(runtime);
			}
		},
	});
}
