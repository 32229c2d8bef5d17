import {
	transferUserInfo,
	updateApplicationContext,
	watchEvents,
} from 'react-native-watch-connectivity';

import type { WatchTransport } from './types';

function combineSubscriptions(...unsubscribeFunctions: readonly (() => void)[]): () => void {
	return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

// Each payload is `{ json }`: a property list cannot hold null, and the library overwrites `id`.
export const watchTransport: WatchTransport | null = {
	onMessage: (handler) =>
		combineSubscriptions(
			watchEvents.addListener('message', (payload, sendReply) => {
				void handler(payload.json).then((json) =>
					(sendReply ?? transferUserInfo)({ json }),
				);
			}),
			// The system queued these while the phone was unreachable.
			watchEvents.addListener('user-info', (payloads) => {
				for (const payload of payloads)
					void handler(payload.json).then((json) => transferUserInfo({ json }));
			}),
		),
	onConnectionChange: (listener) =>
		combineSubscriptions(
			watchEvents.addListener('paired', listener),
			watchEvents.addListener('installed', listener),
			watchEvents.addListener('reachability', listener),
		),
	sendSnapshot: (json) => updateApplicationContext({ json }),
};
