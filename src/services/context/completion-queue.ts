import { noop } from 'es-toolkit/function/noop';
import { z } from 'zod';

import type { Lifecycle } from '@/platform/lifecycle/types';
import type { Network } from '@/platform/network/types';
import { DAY_MS } from '@common/time-zone';

import { defineDeviceValue, getDeviceValue, writeDeviceValue } from '../device-values';
import { readEntryContent } from '../entry/read-entry';
import { type Journal, subscribeToEvent } from '../journal';
import { loadRecords } from '../record/record-store';
import { completeEntryContext, type CompletionSources } from './completion';

/** For a server that returns while the device stayed online. */
const RETRY_INTERVAL_MS = 5 * 60_000;

const jobSchema = z.object({
	jobId: z.string(),
	entryId: z.string(),
	localDay: z.string(),
	expiresAt: z.number(),
});
type Job = z.infer<typeof jobSchema>;

export const COMPLETION_JOBS = defineDeviceValue('context.jobs', z.array(jobSchema), []);

/**
 * Call it after storing coordinates on entries. Their missing place names and weather are then
 * filled in, with retries for 24 hours that survive a restart.
 */
export function queueContextCompletion(
	journal: Journal,
	entryIds: readonly string[],
): Promise<void> {
	return journal.database.write(async (transaction) => {
		const storedJobs = await getDeviceValue(journal, COMPLETION_JOBS);
		const newJobs = [...(await loadRecords(journal, entryIds)).values()].map(
			({ id, state }) => ({
				jobId: journal.generateId(),
				entryId: id,
				localDay: readEntryContent(state).localDay,
				expiresAt: journal.getTime() + DAY_MS,
			}),
		);
		const otherJobs = storedJobs.filter(({ entryId }) => !entryIds.includes(entryId));
		writeDeviceValue(journal, transaction, COMPLETION_JOBS, [...otherJobs, ...newJobs]);
	});
}

function removeJob(journal: Journal, { jobId }: Job): Promise<void> {
	return journal.database.write(async (transaction) => {
		const storedJobs = await getDeviceValue(journal, COMPLETION_JOBS);
		const otherJobs = storedJobs.filter((job) => job.jobId !== jobId);
		writeDeviceValue(journal, transaction, COMPLETION_JOBS, otherJobs);
	});
}

/** Runs each job when it is queued, and again on reconnecting. Returns the function that stops it. */
export function startCompletionQueue(
	journal: Journal,
	sources: CompletionSources & {
		readonly network: Pick<Network, 'onOnlineChange'>;
		readonly lifecycle: Pick<Lifecycle, 'onForegroundChange'>;
	},
): () => void {
	const controller = new AbortController();
	const jobStatuses = new Map<string, 'running' | 'failed'>();
	let retryCount = 0;

	async function runJob(job: Job): Promise<void> {
		jobStatuses.set(job.jobId, 'running');
		const initialRetryCount = retryCount;
		try {
			const isExpired = journal.getTime() >= job.expiresAt;
			if (isExpired || (await completeEntryContext(journal, sources, job))) {
				await removeJob(journal, job);
				jobStatuses.delete(job.jobId);
			} else if (retryCount !== initialRetryCount) {
				// The device reconnected while this attempt was failing.
				await runJob(job);
			}
		} finally {
			if (jobStatuses.has(job.jobId)) jobStatuses.set(job.jobId, 'failed');
		}
	}

	/** A job whose database access fails stays queued, like one whose lookup fails. */
	function startNewJobs(): void {
		getDeviceValue(journal, COMPLETION_JOBS)
			.then((jobs) =>
				Promise.all(jobs.filter(({ jobId }) => !jobStatuses.has(jobId)).map(runJob)),
			)
			.catch(noop);
	}

	function retryFailedJobs(): void {
		retryCount++;
		for (const [jobId, status] of jobStatuses)
			if (status === 'failed') jobStatuses.delete(jobId);
		startNewJobs();
	}

	subscribeToEvent(journal, 'deviceValueChanged', controller.signal, ({ key }) => {
		if (key === COMPLETION_JOBS.key) startNewJobs();
	});
	const stopNetworkListener = sources.network.onOnlineChange(
		(isOnline) => isOnline && retryFailedJobs(),
	);
	const stopLifecycleListener = sources.lifecycle.onForegroundChange(
		(isForeground) => isForeground && retryFailedJobs(),
	);
	const timer = setInterval(retryFailedJobs, RETRY_INTERVAL_MS);
	startNewJobs();
	return () => {
		controller.abort();
		stopNetworkListener();
		stopLifecycleListener();
		clearInterval(timer);
	};
}
