import { FakeApi } from '../fake-api/core';
import type { FakeSnapshot } from '../fake-api/state';
import { SimulatedNetwork } from './network';
import { Oracle } from './oracle';
import { createRandom, type Random } from './random';

/** Everything outside the devices in one run. */
export class Environment {
	time = Date.UTC(2027, 0, 1);
	serverClockOffsetMs = 0;
	backups: FakeSnapshot[];
	readonly random: Random;
	readonly server: FakeApi;
	readonly userId: string;
	readonly network: SimulatedNetwork;
	readonly oracle = new Oracle();
	readonly violations: string[] = [];
	readonly eventCounts: Record<string, number> = {};
	/** What the writer has on paper, by key id. */
	readonly recoveryCodes = new Map<string, string>();

	readonly countEvent = (name: string): void => {
		this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1;
	};
	readonly hasSingleWriter: boolean;

	constructor(seed: number) {
		this.hasSingleWriter = seed % 5 === 0;
		this.random = createRandom(seed);
		this.server = new FakeApi({
			getTime: () => this.time + this.serverClockOffsetMs,
			generateId: this.random.generateId,
		});
		this.userId = this.server.createUser('writer@example.com').id;
		this.backups = [this.server.createSnapshot()];
		this.network = new SimulatedNetwork(this.random, this.countEvent);
	}

	async runWithoutFaults<Result>(task: () => Promise<Result>): Promise<Result> {
		const wasReliable = this.network.isReliable;
		this.network.isReliable = true;
		return task().finally(() => (this.network.isReliable = wasReliable));
	}
}
