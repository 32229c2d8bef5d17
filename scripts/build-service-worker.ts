import { generateSW } from 'workbox-build';

async function buildServiceWorker(): Promise<void> {
	const { warnings } = await generateSW({
		globDirectory: 'dist/web',
		// Everything, so that the map, the gazetteer and the importers work offline too.
		globPatterns: ['**/*'],
		// Replaces the default, which would skip the fonts in assets/node_modules/.
		globIgnores: ['metadata.json'],
		maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
		dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
		swDest: 'dist/web/service-worker.js',
		inlineWorkboxRuntime: true,
		sourcemap: false,
		clientsClaim: true,
		navigateFallback: '/index.html',
		navigateFallbackDenylist: [/^\/p\//, /^\/health/],
	});
	if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

void buildServiceWorker();
