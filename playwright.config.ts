import { defineConfig } from '@playwright/test';

import { CONTEXT_OPTIONS, getLaunchOptions } from './test/support/chromium';

export default defineConfig({
	outputDir: 'output/playwright',
	reporter: 'list',
	fullyParallel: true,
	workers: '75%',
	timeout: 120_000,
	expect: { timeout: 20_000 },
	use: {
		...CONTEXT_OPTIONS,
		launchOptions: getLaunchOptions(),
		actionTimeout: 20_000,
		screenshot: 'only-on-failure',
	},
	projects: [
		{
			name: 'browser',
			testDir: 'test',
			testMatch: ['acceptance/*.spec.ts', 'browser/*.spec.ts'],
		},
		{ name: 'faults', testDir: 'test/faults', testMatch: '*.spec.ts' },
		{ name: 'dev', testDir: 'test/dev' },
		{ name: 'screenshots', testDir: 'test/screenshots', timeout: 300_000 },
		{ name: 'readme', testDir: 'test/screenshots', testMatch: 'readme-images.ts' },
	],
});
