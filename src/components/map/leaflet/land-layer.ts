import { type Coords, type DoneCallback, GridLayer } from 'leaflet';

import type { Ring } from './atlas';

const TILE_SIZE = 256;
/** Outlines are clipped this far outside a tile, so that the clipped edges are not drawn on it. */
const TILE_MARGIN = 4;
/** The fraction of the world's height below which land fades, because Mercator cuts Antarctica off. */
const FADE_START = 0.85;

export interface LandColors {
	readonly fill: string;
	readonly outline: string;
}

/** A bit for each side of the tile that the point lies beyond. */
function getOutcode(x: number, y: number): number {
	const limit = TILE_SIZE + TILE_MARGIN;
	return (
		(x < -TILE_MARGIN ? 1 : 0) |
		(x > limit ? 2 : 0) |
		(y < -TILE_MARGIN ? 4 : 0) |
		(y > limit ? 8 : 0)
	);
}

/** Skips points within a pixel of the last one, and runs of points beyond one side of the tile. */
function traceRing(context: CanvasRenderingContext2D, { coordinates }: Ring, tile: Coords): void {
	const scale = TILE_SIZE * 2 ** tile.z;
	const getX = (index: number) => (coordinates[index] ?? NaN) * scale - tile.x * TILE_SIZE;
	const getY = (index: number) => (coordinates[index + 1] ?? NaN) * scale - tile.y * TILE_SIZE;
	let lastX = getX(0);
	let lastY = getY(0);
	context.moveTo(lastX, lastY);
	for (let index = 2; index < coordinates.length; index += 2) {
		const x = getX(index);
		const y = getY(index);
		const isSkippable =
			index + 2 < coordinates.length &&
			(Math.abs(x - lastX) + Math.abs(y - lastY) < 1 ||
				getOutcode(lastX, lastY) &
					getOutcode(x, y) &
					getOutcode(getX(index + 2), getY(index + 2)));
		if (isSkippable) continue;
		context.lineTo(x, y);
		lastX = x;
		lastY = y;
	}
}

function fadeSouthernEdge(context: CanvasRenderingContext2D, tile: Coords): void {
	const toTileY = (y: number) => (y * 2 ** tile.z - tile.y) * TILE_SIZE;
	if (toTileY(FADE_START) >= TILE_SIZE) return;
	const gradient = context.createLinearGradient(0, toTileY(FADE_START), 0, toTileY(1));
	gradient.addColorStop(0, 'transparent');
	gradient.addColorStop(1, 'black');
	context.globalAlpha = 1;
	context.globalCompositeOperation = 'destination-out';
	context.fillStyle = gradient;
	context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
}

function drawTile(
	canvas: HTMLCanvasElement,
	rings: readonly Ring[],
	tile: Coords,
	colors: LandColors,
): void {
	canvas.width = canvas.height = Math.round(TILE_SIZE * Math.min(devicePixelRatio, 2));
	const context = canvas.getContext('2d');
	if (!context) return;
	context.scale(canvas.width / TILE_SIZE, canvas.width / TILE_SIZE);
	const tileCount = 2 ** tile.z;
	const getCornerOutcode = (x: number, y: number) =>
		getOutcode((x * tileCount - tile.x) * TILE_SIZE, (y * tileCount - tile.y) * TILE_SIZE);
	for (const ring of rings) {
		const isOutside =
			getCornerOutcode(ring.minX, ring.minY) & getCornerOutcode(ring.maxX, ring.maxY);
		if (!isOutside) traceRing(context, ring, tile);
	}
	context.fillStyle = colors.fill;
	context.fill();
	context.strokeStyle = colors.outline;
	context.globalAlpha = 0.45;
	context.lineWidth = 0.5;
	context.stroke();
	fadeSouthernEdge(context, tile);
}

/** Draws land and borders as canvas tiles. A vector layer would reproject every point on each move. */
export class LandLayer extends GridLayer {
	constructor(
		private readonly rings: readonly Ring[],
		private readonly colors: LandColors,
	) {
		super({
			updateWhenIdle: false,
			updateWhenZooming: false,
			updateInterval: 50,
		});
	}

	protected override createTile(tile: Coords, onDone: DoneCallback): HTMLElement {
		const canvas = document.createElement('canvas');
		// One task for each tile keeps input responsive.
		setTimeout(() => {
			if (!canvas.isConnected) return;
			drawTile(canvas, this.rings, tile, this.colors);
			onDone(undefined, canvas);
		});
		return canvas;
	}
}
