import { throttle } from 'es-toolkit/function/throttle';

import { describeError } from '@/errors/user-error';
import type { Progress } from '@/services/archive/checkpoint';
import type { ExportFilter } from '@/services/export/export-filter';
import {
	type ExportKind,
	type ExportOutput,
	type ExportStatus,
	useExportStore,
} from '@/stores/export-store';
import { showErrorToast, showToast } from '@/stores/toast';

import type { Runtime, RuntimeTask } from '../types';
import {
	deleteExpiredOutputs,
	deleteOutputDirectories,
	extendRetention,
	generateDirectoryName,
} from './output-directories';

const PROGRESS_INTERVAL_MS = 100;
const CLEANUP_INTERVAL_MS = 600_000;

/** Cancels the job if it is running, and takes it off the screen. */
export function dismissExportJob(): void {
	useExportStore.getState().job?.controller.abort();
	useExportStore.setState({ job: null });
}

/** Runs one job at a time, and reports to `useExportStore`. It never rejects and opens no dialog. */
export async function runExportJob(
	runtime: Runtime,
	kind: ExportKind,
	filter: ExportFilter,
): Promise<void> {
	if (useExportStore.getState().job?.status.name === 'running') {
		return showToast('Another export is still running.');
	}
	const controller = new AbortController();
	const { signal } = controller;
	const directoryName = generateDirectoryName(runtime.journal);
	const setStatus = (status: ExportStatus) => {
		if (!signal.aborted)
			useExportStore.setState({ job: { kind, directoryName, controller, status } });
	};
	const onProgress = throttle(
		(progress: Progress) => setStatus({ name: 'running', progress }),
		PROGRESS_INTERVAL_MS,
	);
	let isForeground = true;
	const stopListening = runtime.adapters.lifecycle.onForegroundChange(
		(value) => (isForeground = value),
	);

	let status: ExportStatus = { name: 'running', progress: null };
	setStatus(status);
	try {
		const { prepareOutputs } = await import('./prepare-outputs');
		const result = await prepareOutputs(kind, {
			runtime,
			filter,
			directoryName,
			signal,
			onProgress,
		});
		// A dialog that opened in the background would sit above the lock screen.
		const isDeliveryDue =
			isForeground && result.outputs.length === 1 && result.missingPhotoDays.length === 0;
		status = { name: 'finished', result, isDeliveryDue };
	} catch (error) {
		status = {
			name: 'failed',
			message: describeError(error, 'Your journal is unchanged. Please try again.'),
		};
	}
	stopListening();
	onProgress.cancel();
	setStatus(status);
	if (signal.aborted || status.name === 'failed')
		await deleteOutputDirectories((name) => name === directoryName);
}

/** Hands over one output of the finished job. Resolves to false after reporting a failure. */
export async function deliverOutput({ journal }: Runtime, output: ExportOutput): Promise<boolean> {
	const { job } = useExportStore.getState();
	if (job) extendRetention(journal, job.directoryName);
	try {
		await output.deliver();
		return true;
	} catch (error) {
		showErrorToast(error);
		return false;
	}
}

/** Hands over the output of a job that has just finished. A screen calls it, so never while locked. */
export async function deliverDueOutput(
	runtime: Runtime,
	{ keepsResult }: { readonly keepsResult: boolean },
): Promise<void> {
	const { job } = useExportStore.getState();
	if (job?.status.name !== 'finished' || !job.status.isDeliveryDue) return;
	const [output] = job.status.result.outputs;
	const deliveredJob = { ...job, status: { ...job.status, isDeliveryDue: false } };
	useExportStore.setState({ job: deliveredJob });
	const isDelivered = output && (await deliverOutput(runtime, output));
	if (isDelivered && !keepsResult && useExportStore.getState().job === deliveredJob)
		dismissExportJob();
}

/** Deletes temporary files when they expire, and all of them when the journal is erased. */
export const startExportCleanup: RuntimeTask = ({ journal }) => {
	const eraseOutputs = () => {
		dismissExportJob();
		void deleteOutputDirectories(() => true);
	};
	void deleteExpiredOutputs(journal);
	const timer = setInterval(() => void deleteExpiredOutputs(journal), CLEANUP_INTERVAL_MS);
	journal.events.on('erased', eraseOutputs);
	return () => {
		clearInterval(timer);
		journal.events.off('erased', eraseOutputs);
		dismissExportJob();
	};
};
