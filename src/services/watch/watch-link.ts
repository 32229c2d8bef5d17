import { debounce } from 'es-toolkit/function/debounce';
import { throttle } from 'es-toolkit/function/throttle';

import type { WatchTransport } from '@/platform/watch-transport/types';

import { type Journal, subscribeToEvent } from '../journal';
import { createMessageHandler } from './message-handler';
import type { PhotoSources } from './save-action';
import { buildSnapshot, SNAPSHOT_VALUE_KEYS } from './snapshot';

const CHANGE_INTERVAL_MS = 300;
const TYPING_PAUSE_MS = 5000;

interface WatchLinkOptions extends PhotoSources {
	readonly transport: WatchTransport;
	/** A snapshot could not be built. The next change or connection tries again. */
	onError(error: unknown): void;
}

/** Saves the watch's actions and keeps its snapshot current. Returns the function that stops it. */
export function startWatchLink(
	journal: Journal,
	{ transport, onError, ...sources }: WatchLinkOptions,
): () => void {
	const controller = new AbortController();
	const { signal } = controller;
	let buildCount = 0;
	let sentJson: string | null = null;

	async function sendChangedSnapshot(): Promise<void> {
		const buildIndex = ++buildCount;
		try {
			const json = JSON.stringify(await buildSnapshot(journal));
			// A snapshot begun before a sign-out or a new passcode must not follow the later one.
			if (signal.aborted || buildIndex !== buildCount || json === sentJson) return;
			transport.sendSnapshot(json);
			sentJson = json;
		} catch (error) {
			if (!signal.aborted) onError(error);
		}
	}
	const sendNow = () => void sendChangedSnapshot();
	const sendThrottled = throttle(sendNow, CHANGE_INTERVAL_MS, { signal });
	const sendAfterTyping = debounce(sendNow, TYPING_PAUSE_MS, { signal });

	// First, because the native module flushes its held events as soon as it has any listener.
	const stopMessageListener = transport.onMessage(createMessageHandler(journal, sources));
	const stopConnectionListener = transport.onConnectionChange(() => {
		sentJson = null;
		sendNow();
	});
	subscribeToEvent(journal, 'recordsChanged', signal, ({ origin }) =>
		origin === 'autosave' ? sendAfterTyping() : sendThrottled(),
	);
	subscribeToEvent(journal, 'deviceValueChanged', signal, ({ key }) => {
		if (SNAPSHOT_VALUE_KEYS.includes(key)) sendNow();
	});
	subscribeToEvent(journal, 'erased', signal, sendNow);
	sendNow();
	return () => {
		controller.abort();
		stopMessageListener();
		stopConnectionListener();
	};
}
