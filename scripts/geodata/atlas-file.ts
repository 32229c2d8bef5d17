import { readFileSync } from 'node:fs';

import { clamp } from 'es-toolkit/math';
import type { Geometry, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { packSections } from '@/utils/binary-sections';

const MAX_LATITUDE = 89;

/** Web Mercator, with the world from 0 to 1 on both axes. */
type Point = readonly [x: number, y: number];

function listRings(geometry: Geometry): Position[][] {
	if (geometry.type === 'MultiPolygon') return geometry.coordinates.flat();
	return geometry.type === 'Polygon' ? geometry.coordinates : [];
}

/** Projects a ring without a jump at the antimeridian, and repeats it on the other side if it crosses. */
function projectRing(ring: readonly Position[]): Point[][] {
	const points: Point[] = [];
	for (const [lng = 0, lat = 0] of ring) {
		const x = lng / 360 + 0.5;
		const sine = Math.sin((clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180);
		const turnCount = Math.round((points.at(-1)?.[0] ?? x) - x);
		points.push([x + turnCount, 0.5 - Math.atanh(sine) / (2 * Math.PI)]);
	}
	const firstX = Number(points[0]?.[0]);
	const lastX = Number(points.at(-1)?.[0]);
	// Antarctica's coast circles the pole, so it is closed below the map's edge.
	if (Math.abs(lastX - firstX) > 0.5) points.push([lastX, 2], [firstX, 2]);
	return [-1, 0, 1]
		.map((shift) => points.map(([x, y]): Point => [x + shift, y]))
		.filter((shifted) => shifted.some(([x]) => x > 0 && x < 1));
}

/** Encodes the country outlines as two sections: each ring's point count, then all points. */
export function encodeAtlas(): Uint8Array {
	const topology: Topology<{ countries: GeometryCollection }> = JSON.parse(
		readFileSync(require.resolve('world-atlas/countries-50m.json'), 'utf8'),
	);
	const rings = feature(topology, topology.objects.countries)
		.features.flatMap(({ geometry }) => listRings(geometry))
		.flatMap(projectRing);
	return packSections([
		Uint32Array.from(rings, ({ length }) => length),
		Float32Array.from(rings.flat(2)),
	]);
}
