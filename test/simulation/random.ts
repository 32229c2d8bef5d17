import { v4 as createUuid } from 'uuid';

import { createSeededRandom } from '../../dev/generated-text';

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: number) {
	const getFraction = createSeededRandom(seed);
	const getInteger = (limit: number) => Math.floor(getFraction() * limit);
	return {
		getInteger,
		getBoolean: (probability: number) => getFraction() < probability,
		generateId: () =>
			createUuid({ random: Uint8Array.from({ length: 16 }, () => getInteger(256)) }),
		selectItem: <Item>(items: readonly Item[]): Item | undefined =>
			items[getInteger(items.length)],
		selectWeighted<Item>(choices: readonly (readonly [weight: number, item: Item])[]): Item {
			let offset = getInteger(choices.reduce((sum, [weight]) => sum + weight, 0));
			for (const [weight, item] of choices) if ((offset -= weight) < 0) return item;
			throw new Error('choices has no positive weight');
		},
	};
}
