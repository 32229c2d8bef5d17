import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Compass from 'lucide-react-native/icons/compass';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Terminal from 'lucide-react-native/icons/terminal';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { describeError } from '@/errors/user-error';
import { useDeviceValue } from '@/hooks/use-device-value';
import { useOpenJournal } from '@/hooks/use-runtime';
import { LOGGED_IMPORTS } from '@/services/import/import-log';
import type { UndoResult } from '@/services/import/undo-import';
import { chooseImportFiles, type ImportStep } from '@/stores/import-store';
import { showErrorToast } from '@/stores/toast';
import { formatInstant } from '@/utils/format-date';
import { formatCount } from '@/utils/format-number';

import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Notice } from '../ui/notice';
import { RowGroup } from '../ui/row-group';
import { Text } from '../ui/text';
import { confirmUndo } from './confirm-undo';

const SOURCES = [
	{
		icon: ArchiveRestore,
		title: 'Yestern backup',
		description: 'The zip file. Nothing newer is overwritten.',
	},
	{ icon: BookOpen, title: 'Day One', description: 'A JSON export, or a zipped Classic journal' },
	{ icon: Compass, title: 'Journey', description: 'A zip export' },
	{ icon: Terminal, title: 'jrnl', description: 'The text file or a JSON export' },
	{
		icon: FileText,
		title: 'Markdown or text',
		description: 'Dated by file name or front matter',
	},
];

function describeUndo({ removedCount, keptCount }: UndoResult): string {
	const removed = `${formatCount(removedCount, 'entry was', 'entries were')} removed.`;
	return keptCount === 0
		? removed
		: `${removed} ${formatCount(keptCount, 'that you changed stays', 'that you changed stay')}.`;
}

export function ImportStartView({
	step: { failure, undone },
}: {
	readonly step: Extract<ImportStep, { name: 'start' }>;
}) {
	const journal = useOpenJournal();
	const [loggedImports = []] = useDeviceValue(LOGGED_IMPORTS);
	return (
		<>
			{failure && (
				<Notice
					isError
					icon={CircleAlert}
					title={failure.title}
					message={describeError(failure.error)}
				/>
			)}
			{undone && (
				<Notice
					role="status"
					icon={Undo2}
					title="Import undone"
					message={describeUndo(undone)}
				/>
			)}
			<Card className="gap-4 p-5">
				<Text tone="muted">
					Bring in a backup or a journal from another app. The file is read on this
					device, and you see what it holds before anything is added.
				</Text>
				<Button
					label="Choose file"
					icon={FolderOpen}
					onPress={() => chooseImportFiles(journal).catch(showErrorToast)}
				/>
			</Card>
			{loggedImports.length > 0 && (
				<RowGroup label="Undo an import">
					{loggedImports.map((loggedImport) => (
						<ListRow
							key={loggedImport.id}
							aria-label={`Undo ${loggedImport.sourceName}`}
							title={loggedImport.sourceName}
							description={`${formatCount(loggedImport.entryCount, 'entry', 'entries')} · ${formatInstant(loggedImport.startedAt, 'dateTime')}`}
							trailing={<Icon icon={Undo2} size={18} tone="muted" />}
							onPress={() => confirmUndo(journal, loggedImport)}
						/>
					))}
				</RowGroup>
			)}
			<RowGroup
				label="What Yestern reads"
				footnote="Importing the same file twice adds nothing."
			>
				{SOURCES.map((source) => (
					<ListRow key={source.title} {...source} />
				))}
			</RowGroup>
		</>
	);
}
