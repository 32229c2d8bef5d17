import { wrap } from 'comlink';

import { UserError } from '@/errors/user-error';

import { acquireTabLock } from './tab-lock';
import type { SqlConnection, SqliteDriver } from './types';

const WORKER_URL = '/sqlite/worker.js';

export const sqliteDriver: SqliteDriver = {
	async openConnection(onTakeover) {
		if (!isSecureContext) {
			throw new UserError(
				'Browsers only store a journal for a page that is served over HTTPS.',
			);
		}
		const releaseLock = await acquireTabLock(onTakeover);
		const worker = new globalThis.Worker(WORKER_URL, { type: 'module' });
		const remote = wrap<SqlConnection>(worker);
		const terminateWorker = () => {
			worker.terminate();
			releaseLock();
		};

		try {
			await new Promise((resolve, reject) => {
				worker.addEventListener('error', () =>
					reject(new UserError('Part of the app did not load. Check your connection.')),
				);
				remote.query({ sql: 'SELECT 1', params: [] }).then(resolve, reject);
			});
		} catch (error) {
			terminateWorker();
			throw error;
		}
		void navigator.storage.persist();

		return {
			query: (statement) => remote.query(statement),
			executeTransaction: (statements) => remote.executeTransaction(statements),
			close: () => remote.close().finally(terminateWorker),
		};
	},
};
