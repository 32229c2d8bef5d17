/** In a browser, a sheet leaves with the component that renders it. */
export function dismissNativeSheets(): void {}
