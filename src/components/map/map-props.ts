import type { Bounds, Pin, Viewport } from '@/types/geography';

export interface PinMapProps {
	/** Read once, on mounting. */
	readonly initialBounds: Bounds;
	/** The pins near the last reported viewport; the map clusters them. */
	readonly pins: readonly Pin[];
	readonly onViewportChange: (viewport: Viewport) => void;
	/** Receives the pins of a marker that zooming cannot separate, or null for a tap on the map. */
	readonly onSelect: (selection: { readonly pins: readonly Pin[] } | null) => void;
}
