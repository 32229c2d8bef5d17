// The import lives here and not in its screen, which locking or navigating unmounts.
import { noop } from 'es-toolkit/function/noop';
import { throttle } from 'es-toolkit/function/throttle';
import { create } from 'zustand';

import { importFiles } from '@/platform/import-files';
import type { Progress, TaskOptions } from '@/services/archive/checkpoint';
import type { LoggedImport } from '@/services/import/import-log';
import { type ImportPlan, runImport } from '@/services/import/import-run';
import { DEFAULT_CHOICES, type ImportPlanner, openImport } from '@/services/import/open-import';
import type { ImportChoices, ImportReport } from '@/services/import/types';
import { undoImport, type UndoResult } from '@/services/import/undo-import';
import { type Journal, subscribeToEvent } from '@/services/journal';
import type { PhotoLibrary } from '@/services/photo/photo-library';
import { formatCount } from '@/utils/format-number';

import { registerPendingSave } from './pending-saves';

const PROGRESS_INTERVAL_MS = 150;

export interface PreviewStep {
	readonly name: 'preview';
	readonly sourceName: string;
	readonly createPlan: ImportPlanner;
	readonly plan: ImportPlan;
	readonly choices: ImportChoices;
	/** True until `plan` reflects `choices`. */
	readonly isPlanning: boolean;
	readonly freeByteCount: number | null;
}

export interface WorkingStep {
	readonly name: 'working';
	readonly label: string;
	readonly sourceName: string;
	readonly progress?: Progress;
	cancelTask(): void;
}

export type ImportStep =
	| {
			readonly name: 'start';
			readonly failure?: { readonly title: string; readonly error: unknown };
			readonly undone?: UndoResult;
	  }
	| WorkingStep
	| PreviewStep
	| { readonly name: 'report'; readonly report: ImportReport };

export const useImportStore = create<ImportStep>(() => ({ name: 'start' }));

/** Aborted when the store is reset or the next task starts. */
let stepController = new AbortController();

function showStep(step: ImportStep): void {
	useImportStore.setState(step, true);
	if (step.name === 'start' || step.name === 'report') importFiles.removeCopies();
}

export function resetImport(): void {
	stepController.abort();
	showStep({ name: 'start' });
}

/** Shows progress while `task` runs, then the step that it resolves to. */
async function runTask(
	journal: Journal,
	{ failureTitle, ...labels }: { label: string; sourceName: string; failureTitle: string },
	task: (options: TaskOptions) => Promise<ImportStep>,
): Promise<void> {
	if (useImportStore.getState().name === 'working') return;
	stepController.abort();
	stepController = new AbortController();
	const stepSignal = stepController.signal;
	const taskController = new AbortController();
	const cancelTask = () => taskController.abort();
	stepSignal.addEventListener('abort', cancelTask);
	subscribeToEvent(journal, 'erased', stepSignal, resetImport);

	const step: WorkingStep = { name: 'working', ...labels, cancelTask };
	const onProgress = throttle(
		(progress: Progress) => showStep({ ...step, progress }),
		PROGRESS_INTERVAL_MS,
		{ signal: stepSignal },
	);
	showStep(step);
	const completion = task({ signal: taskController.signal, onProgress }).catch(
		(error: unknown): ImportStep => ({
			name: 'start',
			failure: taskController.signal.aborted ? undefined : { title: failureTitle, error },
		}),
	);
	// Another tab or an update would otherwise close the database under the task.
	const nextStep = await completion.finally(registerPendingSave(() => completion.then(noop)));
	onProgress.cancel();
	showStep(stepSignal.aborted ? { name: 'start' } : nextStep);
}

export async function chooseImportFiles(journal: Journal): Promise<void> {
	const files = await importFiles.pickFiles();
	if (!files[0]) return;
	const sourceName = files.length === 1 ? files[0].name : formatCount(files.length, 'file');
	await runTask(
		journal,
		{ label: 'Reading', sourceName, failureTitle: 'Nothing was imported' },
		async (options) => {
			const createPlan = await openImport(journal, files, options);
			const [plan, freeByteCount] = await Promise.all([
				createPlan(DEFAULT_CHOICES),
				importFiles.getFreeByteCount(),
			]);
			return {
				name: 'preview',
				sourceName,
				createPlan,
				plan,
				choices: DEFAULT_CHOICES,
				isPlanning: false,
				freeByteCount,
			};
		},
	);
}

/** Plans again with `changes`, and measures the free space again. */
export async function updatePreview(
	step: PreviewStep,
	changes: Partial<ImportChoices> = {},
): Promise<void> {
	const planningStep = { ...step, choices: { ...step.choices, ...changes }, isPlanning: true };
	showStep(planningStep);
	const [plan, freeByteCount] = await Promise.all([
		step.createPlan(planningStep.choices),
		importFiles.getFreeByteCount(),
	]);
	if (useImportStore.getState() === planningStep)
		showStep({ ...planningStep, plan, freeByteCount, isPlanning: false });
}

export function startImport(
	library: PhotoLibrary,
	{ plan, sourceName }: PreviewStep,
): Promise<void> {
	return runTask(
		library.journal,
		{ label: 'Importing', sourceName, failureTitle: 'The import stopped' },
		async (options) => ({
			name: 'report',
			report: await runImport(library, plan, { ...options, sourceName }),
		}),
	);
}

export function startUndo(journal: Journal, loggedImport: LoggedImport): Promise<void> {
	const { sourceName } = loggedImport;
	return runTask(
		journal,
		{ label: 'Undoing', sourceName, failureTitle: 'The import was not fully undone' },
		async (options) => ({
			name: 'start',
			undone: await undoImport(journal, loggedImport, options),
		}),
	);
}
