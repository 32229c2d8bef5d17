/// <reference types="expo/types" />
/// <reference types="uniwind/types" />

declare module '*.png' {
	const assetId: number;
	export default assetId;
}

declare module '*.bin' {
	const assetId: number;
	export default assetId;
}
