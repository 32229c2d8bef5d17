import { fetchAsset } from '@/platform/geodata/fetch-asset';
import { createSectionReader } from '@/utils/binary-sections';
import { cacheSuccess } from '@/utils/cache-success';

import atlasAsset from '../../../../assets/geodata/atlas.bin';

/** A closed outline in Web Mercator, with the world from 0 to 1 on both axes. */
export interface Ring {
	/** x and y alternate. */
	readonly coordinates: Float32Array;
	readonly minX: number;
	readonly minY: number;
	readonly maxX: number;
	readonly maxY: number;
}

function createRing(coordinates: Float32Array): Ring {
	const ring = { coordinates, minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
	for (let index = 0; index < coordinates.length; index += 2) {
		const x = coordinates[index] ?? 0;
		const y = coordinates[index + 1] ?? 0;
		ring.minX = Math.min(ring.minX, x);
		ring.minY = Math.min(ring.minY, y);
		ring.maxX = Math.max(ring.maxX, x);
		ring.maxY = Math.max(ring.maxY, y);
	}
	return ring;
}

export const loadAtlas = cacheSuccess(async () => {
	const readSection = createSectionReader(await fetchAsset(atlasAsset));
	const pointCounts = new Uint32Array(readSection());
	const coordinates = new Float32Array(readSection());
	let offset = 0;
	return Array.from(pointCounts, (pointCount) =>
		createRing(coordinates.subarray(offset, (offset += 2 * pointCount))),
	);
});
