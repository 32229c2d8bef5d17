import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

const EXPORT_TIMEOUT_MS = 900_000;

it.each(['web', 'ios', 'android'])(
	'the %s export contains no module from dev/, test/ or bench/',
	(platform) => {
		const outputDirectory = mkdtempSync(path.join(tmpdir(), 'yestern-export-'));
		onTestFinished(() => rmSync(outputDirectory, { recursive: true }));
		// The Hermes compiler has no build for Linux on Arm.
		const bytecodeFlags =
			process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
		execFileSync(
			'npx',
			[
				'expo',
				'export',
				'--platform',
				platform,
				'--source-maps',
				'--output-dir',
				outputDirectory,
				...bytecodeFlags,
			],
			{
				env: { ...process.env, NODE_ENV: 'production' },
			},
		);

		const sourcePaths = readdirSync(outputDirectory, { recursive: true })
			.filter((fileName) => /\.(js|hbc)\.map$/.test(fileName))
			.flatMap(
				(fileName) =>
					JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8')).sources,
			)
			.map((sourcePath) => sourcePath.replace(process.cwd(), ''));
		expect(sourcePaths).toContain('/src/main.tsx');
		expect(
			sourcePaths.filter((sourcePath) => /^\/(dev|test|bench|server)\//.test(sourcePath)),
		).toEqual([]);
	},
	EXPORT_TIMEOUT_MS,
);
