import { range } from 'es-toolkit/math';
import { afterEach, expect, it, vi } from 'vitest';

import { mergeRecords } from '@/services/record/merge';

import { runSimulation } from './simulation';

vi.mock('@/services/record/merge', { spy: true });
vi.setConfig({ testTimeout: 120_000 });

afterEach(() => vi.mocked(mergeRecords).mockReset());

it.each(range(1, 16))('converges and loses nothing with seed %i', async (seed) => {
	expect((await runSimulation(seed)).violations).toEqual([]);
});

it('repeats a run from its seed', async () => {
	const { eventCounts } = await runSimulation(3);
	expect(eventCounts.saves).toBeGreaterThan(10);
	expect((await runSimulation(3)).eventCounts).toEqual(eventCounts);
});

it('reports lost text when the merge keeps only one of two concurrent texts', async () => {
	const actual =
		await vi.importActual<typeof import('@/services/record/merge')>('@/services/record/merge');
	vi.mocked(mergeRecords).mockImplementation((local, incoming) => {
		const merged = actual.mergeRecords(local, incoming);
		return { ...merged, texts: merged.texts.slice(-1) };
	});
	const violations = [];
	for (const seed of [1, 2, 3, 4]) violations.push(...(await runSimulation(seed)).violations);
	expect(violations.join()).toContain('lost text');
});
