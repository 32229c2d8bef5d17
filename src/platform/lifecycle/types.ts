/** Each subscription returns the function that ends it. */
export interface Lifecycle {
	/** False while the app is in the background or the page is hidden or unloading. */
	onForegroundChange(listener: (isForeground: boolean) => void): () => void;
}
