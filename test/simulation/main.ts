// Usage: npm run simulate -- [--seeds 1000] [--first-seed 1]
import { parseArgs } from 'node:util';

import { runSimulation } from './simulation';

const { values } = parseArgs({
	options: {
		seeds: { type: 'string', default: '1000' },
		'first-seed': { type: 'string', default: '1' },
	},
});

async function runSeeds(firstSeed: number, seedCount: number): Promise<void> {
	if (!Number.isInteger(firstSeed) || !(seedCount >= 1))
		throw new Error('--seeds must be a positive number and --first-seed an integer');
	const totals: Record<string, number> = {};
	let failedCount = 0;
	for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
		const { violations, eventCounts } = await runSimulation(seed);
		for (const [name, count] of Object.entries(eventCounts))
			totals[name] = (totals[name] ?? 0) + count;
		if (violations.length === 0) continue;
		failedCount++;
		console.log(`Seed ${seed}: ${violations.slice(0, 3).join('; ')}`);
	}
	console.table(totals);
	console.log(`${failedCount} of ${seedCount} seeds failed, starting at seed ${firstSeed}.`);
	process.exitCode = failedCount > 0 ? 1 : 0;
}

void runSeeds(Number(values['first-seed']), Number(values.seeds));
