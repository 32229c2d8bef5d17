import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const resolvePath = (relativePath: string) => fileURLToPath(new URL(relativePath, import.meta.url));

export default defineConfig({
	resolve: { alias: { '@common': resolvePath('./common'), '@': resolvePath('./src') } },
	test: {
		testTimeout: 60_000,
		hookTimeout: 60_000,
		exclude: ['**/node_modules/**', '**/*.native.test.*'],
		projects: [
			{
				extends: true,
				test: {
					name: 'node',
					include: ['{src,common,server,dev,test}/**/*.test.ts'],
					exclude: ['test/samples/**', 'test/object-store/**'],
				},
			},
			{ extends: true, test: { name: 'samples', include: ['test/samples/**/*.test.ts'] } },
			{
				extends: true,
				test: { name: 'object-store', include: ['test/object-store/**/*.test.ts'] },
			},
		],
	},
});
