import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop, setTimeout as delay } from 'node:timers/promises';

import { chunk } from 'es-toolkit/array/chunk';
import { noop } from 'es-toolkit/function/noop';
import pg from 'pg';
import type { Client, Pool } from 'pg';
import type { Logger } from 'pino';

import { CONNECTION_OPTIONS } from '../../db/pool';
import { ChangeSubscription } from './change-subscription';
import type { CommittedPush } from './change-subscription';

const CHANNEL = 'account_changes';
const RECONNECT_DELAY_MS = 500;
const NOTIFY_INTERVAL_MS = 10;
/** PostgreSQL limits a notification's payload to 8,000 bytes. */
const MAX_IDS_PER_NOTIFICATION = 200;

/**
 * Wakes long polls: directly in this process, and through LISTEN/NOTIFY in the others. NOTIFY is
 * batched and sent after the commit, because inside a transaction it serialises all commits. A lost
 * notification delays a poll until its timeout and loses no data.
 */
export class ChangeNotifier {
	private readonly senderId = randomUUID();
	private readonly subscriptions = new Map<string, Set<ChangeSubscription>>();
	private readonly unsentUserIds = new Set<string>();
	private sendTask: Promise<void> | undefined;
	private listener: Client | undefined;
	private reconnectTimer: NodeJS.Timeout | undefined;
	private isListening = true;

	constructor(
		private readonly pool: Pool,
		private readonly databaseUrl: string,
		private readonly logger: Logger,
	) {}

	get subscriptionCount(): number {
		return [...this.subscriptions.values()].reduce((count, set) => count + set.size, 0);
	}

	async startListening(): Promise<void> {
		const listener = new pg.Client({
			connectionString: this.databaseUrl,
			...CONNECTION_OPTIONS,
		});
		this.listener = listener;
		listener.on('notification', ({ payload = '' }) => {
			const [senderId, ...userIds] = payload.split(',');
			if (senderId !== this.senderId) this.signalSubscribers(userIds);
		});
		listener.on('error', (error) => this.scheduleReconnect(listener, error));
		try {
			await listener.connect();
			await listener.query(`LISTEN ${CHANNEL}`);
			// Any account can have changed while no connection was listening.
			this.signalSubscribers(this.subscriptions.keys());
		} catch (error) {
			this.scheduleReconnect(listener, error);
		}
	}

	/** Ends current and future long polls at once. */
	async stopListening(): Promise<void> {
		this.isListening = false;
		clearTimeout(this.reconnectTimer);
		for (const subscriptions of this.subscriptions.values()) {
			for (const subscription of subscriptions) subscription.close();
		}
		await this.listener?.end();
	}

	subscribe(userId: string, timeoutMs: number, signal: AbortSignal): ChangeSubscription {
		const subscriptions = this.subscriptions.get(userId) ?? new Set();
		const subscription = new ChangeSubscription(() => {
			clearTimeout(timer);
			subscriptions.delete(subscription);
			if (subscriptions.size === 0) this.subscriptions.delete(userId);
		});
		const timer = setTimeout(() => subscription.close(), timeoutMs);
		signal.addEventListener('abort', () => subscription.close());
		this.subscriptions.set(userId, subscriptions.add(subscription));
		if (!this.isListening) subscription.close();
		return subscription;
	}

	publishChange(userId: string, committedPush?: CommittedPush): void {
		this.signalSubscribers([userId], committedPush);
		this.unsentUserIds.add(userId);
		this.sendTask ??= this.sendNotifications();
	}

	async flushNotifications(): Promise<void> {
		await this.sendTask;
	}

	private signalSubscribers(userIds: Iterable<string>, committedPush?: CommittedPush): void {
		for (const userId of userIds) {
			this.subscriptions
				.get(userId)
				?.forEach((subscription) => subscription.signalChange(committedPush));
		}
	}

	private async sendNotifications(): Promise<void> {
		await yieldToEventLoop();
		while (this.unsentUserIds.size > 0) {
			const batches = chunk([...this.unsentUserIds], MAX_IDS_PER_NOTIFICATION);
			this.unsentUserIds.clear();
			const payloads = batches.map((userIds) => [this.senderId, ...userIds].join(','));
			await this.pool
				.query('SELECT pg_notify($1, unnest($2::text[]))', [CHANNEL, payloads])
				.catch((error: unknown) => this.logger.warn({ err: error }, 'NOTIFY failed'));
			await delay(NOTIFY_INTERVAL_MS);
		}
		this.sendTask = undefined;
	}

	private scheduleReconnect(listener: Client, error: unknown): void {
		if (!this.isListening || this.listener !== listener) return;
		this.listener = undefined;
		listener.end().catch(noop);
		this.logger.warn(
			{ err: error },
			'The LISTEN connection to PostgreSQL failed; reconnecting',
		);
		this.reconnectTimer = setTimeout(() => void this.startListening(), RECONNECT_DELAY_MS);
	}
}
