import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';
import { vi } from 'vitest';

import { createS3Client } from '../../server/photo-store/s3-store';

const LOOPBACK = '127.0.0.1';

/** Starts `weed` (from WEED_PATH or PATH) on free loopback ports, with one empty bucket. */
export async function startSeaweedFs() {
	const directory = await mkdtemp(path.join(tmpdir(), 'yestern-seaweedfs-'));
	const ports: Record<string, number> = {};
	for (const service of ['master', 'volume', 'filer', 's3']) {
		ports[`${service}.port`] = await getPort({ host: LOOPBACK });
		ports[`${service}.port.grpc`] = await getPort({ host: LOOPBACK });
	}
	const config = {
		endpoint: `http://${LOOPBACK}:${ports['s3.port']}`,
		bucket: 'photos',
		region: 'us-east-1',
		accessKeyId: 'test',
		secretAccessKey: randomUUID(),
	};
	const credentials = [{ accessKey: config.accessKeyId, secretKey: config.secretAccessKey }];
	const identities = [{ name: 'test', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
	const identityPath = path.join(directory, 's3.json');
	await writeFile(identityPath, JSON.stringify({ identities }));
	const options = {
		...ports,
		dir: directory,
		ip: LOOPBACK,
		'ip.bind': LOOPBACK,
		'master.telemetry': false,
		'master.peers': 'none',
		'master.volumeSizeLimitMB': 128,
		'volume.max': 32,
		s3: true,
		's3.config': identityPath,
		's3.port.iceberg': 0,
	};
	const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
	const child = spawn(process.env.WEED_PATH ?? 'weed', ['-logtostderr', 'server', ...flags], {
		cwd: directory,
		env: {},
		stdio: 'ignore',
	});
	await once(child, 'spawn');
	const exited = once(child, 'exit');
	const client = createS3Client(config);

	async function stop() {
		child.kill('SIGKILL');
		await exited;
		await rm(directory, { recursive: true });
		// weed also opens a Unix socket, at a fixed path, for most of its ports.
		for (const [name, port] of Object.entries(ports)) {
			const service = name.replace('.port', '').replace('.', '-');
			await rm(`/tmp/seaweedfs-${service}-${port}.sock`, { force: true });
		}
	}

	try {
		const createBucket = () => client.createBucket({ Bucket: config.bucket });
		await vi.waitFor(createBucket, { timeout: 50_000, interval: 250 });
	} catch (error) {
		await stop();
		throw error;
	}
	return { config, stop };
}
