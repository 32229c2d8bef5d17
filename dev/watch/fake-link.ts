import type { WatchTransport } from '@/platform/watch-transport/types';

import type { FakeWatch } from './fake-watch';

/** Both ends of a link that loses what is sent while it is down, and keeps the last snapshot. */
export function createFakeLink(
	getWatch: () => Pick<FakeWatch, 'receiveReply' | 'receiveSnapshot' | 'sendOutbox'>,
) {
	let handleMessage: ((message: unknown) => Promise<string>) | null = null;
	let notifyPhone: (() => void) | null = null;
	let snapshotJson: string | null = null;
	let isReachable = true;

	function deliverSnapshot(): void {
		if (isReachable && snapshotJson) getWatch().receiveSnapshot(snapshotJson);
	}

	const transport: WatchTransport = {
		onMessage(handler) {
			handleMessage = handler;
			getWatch().sendOutbox();
			return () => (handleMessage = null);
		},
		onConnectionChange(listener) {
			notifyPhone = listener;
			return () => (notifyPhone = null);
		},
		sendSnapshot(json) {
			snapshotJson = json;
			deliverSnapshot();
		},
	};

	return {
		transport,
		sendToPhone(json: string): void {
			if (!isReachable) return;
			void handleMessage?.(json).then(
				(reply) => isReachable && getWatch().receiveReply(reply),
			);
		},
		setReachability(value: boolean): void {
			isReachable = value;
			notifyPhone?.();
			deliverSnapshot();
			getWatch().sendOutbox();
		},
	};
}
