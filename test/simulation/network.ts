import { RequestError } from '@/errors/request-error';
import type { ApiRequest } from '@/services/api/api-client';

import type { Random } from './random';

interface Message {
	readonly request: ApiRequest;
	readonly deliver: () => void;
	readonly fail: () => void;
}

/** Holds requests and responses in flight, and delivers, drops or delays them in a seeded order. */
export class SimulatedNetwork {
	/** While true, a new request is answered at once. */
	isReliable = false;
	private readonly messages: Message[] = [];
	private readonly delayedMessages: Message[] = [];

	constructor(
		private readonly random: Random,
		private readonly countEvent: (name: string) => void,
	) {}

	sendRequest(request: ApiRequest, execute: () => unknown): unknown {
		if (request.signal?.aborted) throw new RequestError('cancelled');
		const isLongPoll = Boolean(request.query?.timeoutSeconds);
		if (this.isReliable && !isLongPoll) return execute();
		return new Promise((resolve, reject) => {
			const fail = () => reject(new RequestError('unreachable'));
			const enqueue = (deliver: () => void) => this.messages.push({ request, deliver, fail });
			const deliverRequest = () => {
				try {
					const response = execute() as { rows?: unknown[] };
					const isHeld =
						isLongPoll && response.rows?.length === 0 && this.random.getBoolean(0.8);
					enqueue(isHeld ? deliverRequest : () => resolve(response));
				} catch (error) {
					enqueue(() => reject(error));
				}
			};
			enqueue(deliverRequest);
		});
	}

	advanceMessage(): void {
		const [message] = this.messages.splice(this.random.getInteger(this.messages.length), 1);
		if (!message) return;
		if (!message.request.signal?.aborted && this.random.getBoolean(0.92))
			return message.deliver();
		this.countEvent('dropped messages');
		message.fail();
		if (message.request.method !== 'GET' && this.random.getBoolean(0.5))
			this.delayedMessages.push(message);
	}

	/** A write reaches the server long after its sender has given up. */
	deliverDelayedMessage(): void {
		const [message] = this.delayedMessages.splice(
			this.random.getInteger(this.delayedMessages.length),
			1,
		);
		if (message) this.countEvent('delayed messages');
		message?.deliver();
	}
}
