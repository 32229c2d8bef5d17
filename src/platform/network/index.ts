import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { Network } from './types';

// `isInternetReachable` is not consulted: a self-hosted server may be on the local network.
export const network: Network = {
	isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
	onOnlineChange(listener) {
		const subscription = addNetworkStateListener(({ isConnected }) =>
			listener(isConnected !== false),
		);
		return () => subscription.remove();
	},
};
