/** Decimal degrees. */
export interface Coordinates {
	readonly lat: number;
	readonly lng: number;
}

export interface Bounds {
	readonly south: number;
	readonly west: number;
	readonly north: number;
	readonly east: number;
}

/** Across the antimeridian, `west` is below -180 or `east` above 180. */
export interface Viewport extends Bounds {
	/** Degrees of longitude. */
	readonly degreesPerPixel: number;
}

/** The entries in one grid cell: their mean position and their bounding box. */
export interface Pin extends Coordinates, Bounds {
	readonly entryCount: number;
}

export interface Town extends Coordinates {
	/** `geonames:<id>`. */
	readonly placeId: string;
	readonly name: string;
	/** The country, after the state in the United States. */
	readonly region: string;
}
