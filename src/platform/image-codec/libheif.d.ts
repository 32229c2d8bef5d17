declare module 'libheif-js/wasm-bundle.js' {
	export interface RgbaImage {
		readonly data: Uint8ClampedArray<ArrayBuffer>;
		readonly width: number;
		readonly height: number;
	}

	interface HeifImage {
		get_width(): number;
		get_height(): number;
		is_primary(): boolean;
		display(target: RgbaImage, callback: (result: RgbaImage | null) => void): void;
		free(): void;
	}

	const libheif: { HeifDecoder: new () => { decode(bytes: Uint8Array): HeifImage[] } };
	export default libheif;
}
