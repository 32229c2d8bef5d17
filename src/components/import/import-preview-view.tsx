import HardDrive from 'lucide-react-native/icons/hard-drive';
import { View } from 'react-native';

import { useRuntime } from '@/hooks/use-runtime';
import { toWrittenDay } from '@/services/import/resolve-date';
import type { DateOrder, ImportChoices, SourceKind } from '@/services/import/types';
import { type PreviewStep, resetImport, startImport, updatePreview } from '@/stores/import-store';
import { showErrorToast } from '@/stores/toast';
import { formatBytes } from '@/utils/format-bytes';
import { formatLocalDay } from '@/utils/format-date';
import { formatCount, formatNumber } from '@/utils/format-number';

import { Button } from '../ui/button';
import { RadioRow, SwitchRow } from '../ui/list-row';
import { Notice } from '../ui/notice';
import { RowGroup } from '../ui/row-group';
import { SummaryCard } from './summary-card';
import { WarningList } from './warning-list';

const KIND_LABELS: Readonly<Record<SourceKind, string>> = {
	backup: 'Yestern backup',
	'day-one': 'Day One',
	'day-one-classic': 'Day One Classic',
	journey: 'Journey',
	jrnl: 'jrnl',
	markdown: 'Markdown or text',
};

const DATE_ORDERS: readonly (readonly [DateOrder, string])[] = [
	['day-first', 'Day first'],
	['month-first', 'Month first'],
];

export function ImportPreviewView({ step }: { readonly step: PreviewStep }) {
	const { photoLibrary } = useRuntime();
	const { choices, freeByteCount } = step;
	const { preview } = step.plan;
	const { ambiguousDate, dayRange, requiredByteCount } = preview;
	const shortfall = freeByteCount === null ? 0 : requiredByteCount - freeByteCount;
	const changeChoices = (changes?: Partial<ImportChoices>) =>
		updatePreview(step, changes).catch(showErrorToast);
	return (
		<>
			<SummaryCard
				label={preview.kinds.map((kind) => KIND_LABELS[kind]).join(', ')}
				heading={formatCount(preview.entryCount, 'entry', 'entries')}
				detail={step.sourceName}
				rows={{
					Dates:
						dayRange &&
						[...new Set(dayRange)]
							.map((day) => formatLocalDay(day, 'short'))
							.join(' – '),
					Photos: preview.photoCount > 0 && formatNumber(preview.photoCount),
					'Already in your journal':
						preview.existingCount > 0 &&
						formatCount(preview.existingCount, 'entry', 'entries'),
					'Space needed':
						requiredByteCount > 0 &&
						formatBytes(requiredByteCount) +
							(freeByteCount === null
								? ''
								: ` of ${formatBytes(freeByteCount)} free`),
				}}
			/>
			{shortfall > 0 && (
				<Notice
					isError
					icon={HardDrive}
					title="Not enough space"
					message={`Free another ${formatBytes(shortfall)} on this device.`}
				>
					<Button
						isCompact
						label="Check again"
						variant="secondary"
						onPress={changeChoices}
					/>
				</Notice>
			)}
			{ambiguousDate && (
				<View role="radiogroup" aria-label="Date order">
					<RowGroup
						label={`Which day is ${ambiguousDate.source}?`}
						footnote="Your answer applies to every date that reads both ways."
					>
						{DATE_ORDERS.map(([dateOrder, description]) => (
							<RadioRow
								key={dateOrder}
								title={formatLocalDay(
									toWrittenDay(ambiguousDate, dateOrder),
									'full',
								)}
								description={description}
								isSelected={choices.dateOrder === dateOrder}
								onPress={() => changeChoices({ dateOrder })}
							/>
						))}
					</RowGroup>
				</View>
			)}
			{preview.deletedCount > 0 && (
				<RowGroup>
					<SwitchRow
						title="Bring back deleted entries"
						description={`${formatCount(preview.deletedCount, 'entry was', 'entries were')} deleted after this backup`}
						isOn={choices.shouldRevive}
						onChange={(shouldRevive) => changeChoices({ shouldRevive })}
					/>
				</RowGroup>
			)}
			<View className="flex-row flex-wrap gap-2">
				<Button label="Cancel" variant="secondary" className="grow" onPress={resetImport} />
				<Button
					label="Import"
					className="grow"
					isBusy={step.isPlanning}
					isDisabled={shortfall > 0 || (ambiguousDate !== null && !choices.dateOrder)}
					onPress={() => startImport(photoLibrary, step)}
				/>
			</View>
			<WarningList warnings={preview.warnings} />
		</>
	);
}
