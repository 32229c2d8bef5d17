import type { LoggedImport } from '@/services/import/import-log';
import type { Journal } from '@/services/journal';
import { requestConfirmation } from '@/stores/confirmation-store';
import { startUndo } from '@/stores/import-store';
import { formatCount } from '@/utils/format-number';

export async function confirmUndo(journal: Journal, loggedImport: LoggedImport): Promise<void> {
	const entries = formatCount(loggedImport.entryCount, 'entry', 'entries');
	const effect = loggedImport.isRestore
		? `moves ${entries} to Trash`
		: `removes ${entries} for good`;
	const isConfirmed = await requestConfirmation({
		title: 'Undo this import?',
		message: `This ${effect}, on every device that you sync. Entries that you have changed since will stay.`,
		confirmLabel: 'Undo',
		isDestructive: true,
	});
	if (isConfirmed) await startUndo(journal, loggedImport);
}
