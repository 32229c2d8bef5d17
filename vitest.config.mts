import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const resolvePath = (relativePath: string) => fileURLToPath(new URL(relativePath, import.meta.url));

/** Directories of test/ that need more than `npm test` may assume; each has its own script. */
const SEPARATE_SUITES = ['samples', 'object-store', 'bundles', 'faults'];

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
					exclude: SEPARATE_SUITES.map((name) => `test/${name}/**`),
				},
			},
			...SEPARATE_SUITES.map((name) => ({
				extends: true as const,
				test: { name, include: [`test/${name}/**/*.test.ts`] },
			})),
		],
	},
});
