// Follows targets/watch/Core/WatchState.swift.
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import {
	PROTOCOL_VERSION,
	type WatchAction,
	type WatchReply,
	type WatchSnapshot,
} from '@/services/watch/messages';
import type { QuickTemplate } from '@/services/watch/templates';

export type SensorReading = Pick<
	WatchAction,
	'createdAt' | 'timeZone' | 'coordinates' | 'activity'
>;

export interface OutboxItem {
	readonly action: WatchAction;
	/** The last reply that left the action on the watch. */
	readonly reply?: WatchReply;
}

interface FakeWatchState {
	readonly outbox: readonly OutboxItem[];
	readonly snapshot: WatchSnapshot | null;
	readonly notice: string | null;
}

interface FakeWatchOptions {
	/** Synchronous. A watch created on the same storage is that watch after a restart. */
	readonly storage: StateStorage;
	generateId(): string;
	readSensors(): SensorReading;
	/** Hands a message to the link, which may lose it. */
	sendMessage(json: string): void;
}

export type FakeWatch = ReturnType<typeof createFakeWatch>;

export function createMemoryStorage(): StateStorage {
	const values = new Map<string, string>();
	return {
		getItem: (key) => values.get(key) ?? null,
		setItem: (key, value) => values.set(key, value),
		removeItem: (key) => values.delete(key),
	};
}

export function isFromOtherJournal({ journalId }: WatchAction, snapshot: WatchSnapshot | null) {
	return journalId !== undefined && snapshot !== null && journalId !== snapshot.journalId;
}

export function createFakeWatch({
	storage,
	generateId,
	readSensors,
	sendMessage,
}: FakeWatchOptions) {
	const store = createStore<FakeWatchState>()(
		persist((): FakeWatchState => ({ outbox: [], snapshot: null, notice: null }), {
			name: 'fake-watch',
			storage: createJSONStorage(() => storage),
			partialize: ({ outbox }) => ({ outbox: outbox.map(({ action }) => ({ action })) }),
		}),
	);

	function replaceItem(actionId: string, getItems: (item: OutboxItem) => OutboxItem[]): void {
		store.setState(({ outbox }) => ({
			outbox: outbox.flatMap((item) =>
				item.action.actionId === actionId ? getItems(item) : [item],
			),
		}));
	}

	function sendOutbox(): void {
		for (const { action, reply } of store.getState().outbox)
			if (reply?.status !== 'rejected') sendMessage(JSON.stringify(action));
	}

	function addAction(kind: WatchAction['kind'], text = '', template?: QuickTemplate): void {
		const { outbox, snapshot } = store.getState();
		const { coordinates, activity, ...date } = readSensors();
		const action: WatchAction = {
			version: PROTOCOL_VERSION,
			actionId: generateId(),
			journalId: snapshot?.journalId,
			kind,
			text,
			tags: [...(template?.tags ?? [])],
			...date,
			...((kind === 'checkIn' || (snapshot?.addsPlace ?? true)) && { coordinates }),
			...((template?.includeActivity ?? snapshot?.addsActivity ?? true) && { activity }),
		};
		store.setState({ outbox: [...outbox, { action }], notice: null });
		sendOutbox();
	}

	return {
		store,
		sendOutbox,
		addCheckIn: () => addAction('checkIn'),
		addLastPhoto: () => addAction('lastPhoto'),
		addQuickEntry: (template: QuickTemplate) =>
			addAction('quickEntry', template.text || template.title, template),
		addDictation(text: string): void {
			if (text.trim()) addAction('dictation', text.trim());
			else store.setState({ notice: 'Nothing to save.' });
		},
		/** Resends the action, addressed to the journal that the phone now holds. */
		retryAction(actionId: string): void {
			const { snapshot } = store.getState();
			replaceItem(actionId, ({ action }) => [
				{ action: { ...action, journalId: snapshot?.journalId ?? action.journalId } },
			]);
			sendOutbox();
		},
		deleteAction: (actionId: string) => replaceItem(actionId, () => []),
		receiveSnapshot: (json: string) => void store.setState({ snapshot: JSON.parse(json) }),
		receiveReply(json: string): void {
			const reply: WatchReply = JSON.parse(json);
			const item = store
				.getState()
				.outbox.find(({ action }) => action.actionId === reply.actionId);
			if (!item) return;
			const isFinal = reply.status === 'saved' || reply.status === 'declined';
			replaceItem(item.action.actionId, () => (isFinal ? [] : [{ ...item, reply }]));
			if (isFinal) store.setState({ notice: reply.message ?? 'Saved' });
		},
	};
}
