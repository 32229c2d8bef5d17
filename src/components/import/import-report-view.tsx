import { router } from 'expo-router';
import { View } from 'react-native';

import { describeError } from '@/errors/user-error';
import { useDeviceValue } from '@/hooks/use-device-value';
import { useOpenJournal } from '@/hooks/use-runtime';
import { LOGGED_IMPORTS } from '@/services/import/import-log';
import type { ImportReport } from '@/services/import/types';
import { chooseImportFiles, resetImport } from '@/stores/import-store';
import { showErrorToast } from '@/stores/toast';
import { formatCount, formatNumber } from '@/utils/format-number';

import { Button } from '../ui/button';
import { confirmUndo } from './confirm-undo';
import { SummaryCard } from './summary-card';
import { WarningList } from './warning-list';

const OUTCOME_LABELS = {
	finished: 'Import finished',
	cancelled: 'Import cancelled',
	failed: 'Import stopped',
};
const RESUME_HINT = 'Import the same file again to add the rest.';

function describeOutcome({ outcome, error }: ImportReport): string | undefined {
	if (outcome === 'failed')
		return `${describeError(error, 'Something went wrong.')} ${RESUME_HINT}`;
	return outcome === 'cancelled' ? RESUME_HINT : undefined;
}

function openTimeline(): void {
	router.dismissTo('/');
	resetImport();
}

export function ImportReportView({ report }: { readonly report: ImportReport }) {
	const journal = useOpenJournal();
	const [loggedImports] = useDeviceValue(LOGGED_IMPORTS);
	const loggedImport = loggedImports?.find(({ id }) => id === report.importId);
	const formatEntries = (count: number) => formatCount(count, 'entry', 'entries');
	return (
		<View testID="import-report" aria-live="polite" className="gap-6">
			<SummaryCard
				label={OUTCOME_LABELS[report.outcome]}
				heading={`${formatEntries(report.addedCount)} imported`}
				detail={describeOutcome(report)}
				rows={{
					Photos: report.photoCount > 0 && formatNumber(report.photoCount),
					'Merged with the backup':
						report.updatedCount > 0 && formatEntries(report.updatedCount),
					'Already in your journal':
						report.existingCount > 0 && formatEntries(report.existingCount),
				}}
			/>
			<View className="flex-row flex-wrap gap-2">
				<Button label="Open journal" className="w-full" onPress={openTimeline} />
				{report.addedCount > 0 && (
					<Button
						label="Undo import"
						variant="secondary"
						className="grow"
						isDisabled={!loggedImport}
						onPress={() => loggedImport && confirmUndo(journal, loggedImport)}
					/>
				)}
				<Button
					label="Choose file"
					variant="secondary"
					className="grow"
					onPress={() => chooseImportFiles(journal).catch(showErrorToast)}
				/>
			</View>
			<WarningList warnings={report.warnings} />
		</View>
	);
}
