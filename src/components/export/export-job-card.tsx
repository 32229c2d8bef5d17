import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useRuntime } from '@/hooks/use-runtime';
import { deliverOutput, dismissExportJob } from '@/runtime/export/export-job';
import type { ExportJob, ExportKind, ExportOutput, ExportResult } from '@/stores/export-store';
import { formatLocalDay } from '@/utils/format-date';
import { formatCount } from '@/utils/format-number';

import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Notice } from '../ui/notice';
import { ProgressBar } from '../ui/progress-bar';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';

const MAX_NAMED_DAYS = 5;

const PROGRESS_LABELS: Readonly<Record<ExportKind, string>> = {
	pdf: 'Making the PDF',
	backup: 'Backing up',
	markdown: 'Exporting',
	print: 'Preparing to print',
	share: 'Preparing to share',
	'mail-pdf': 'Making the PDF',
	'mail-html': 'Preparing the email',
	'mail-text': 'Preparing the email',
};

function MissingPhotosRow({ missingPhotoDays }: Pick<ExportResult, 'missingPhotoDays'>) {
	const days = [...new Set(missingPhotoDays)];
	const namedDays = days.slice(0, MAX_NAMED_DAYS).map((day) => formatLocalDay(day, 'short'));
	const remainder =
		days.length > MAX_NAMED_DAYS
			? ` and ${formatCount(days.length - MAX_NAMED_DAYS, 'other day')}`
			: '';
	return (
		<ListRow
			icon={ImageOff}
			title={`${formatCount(missingPhotoDays.length, 'photo')} left out`}
			description={`Not on this device and could not be fetched: ${namedDays.join('; ')}${remainder}.`}
		/>
	);
}

/** A tick marks the outputs that were opened, since a long journal has many parts. */
function OutputRow({ output }: { readonly output: ExportOutput }) {
	const runtime = useRuntime();
	const [isOpened, setIsOpened] = useState(false);
	return (
		<>
			<View className="mx-4 h-px bg-border" />
			<ListRow
				title={output.title}
				description={output.description}
				trailing={isOpened ? <Icon icon={Check} size={18} /> : undefined}
				onPress={() => void deliverOutput(runtime, output).then(setIsOpened)}
			/>
		</>
	);
}

function ResultCard({ outputs, missingPhotoDays, instructions }: ExportResult) {
	return (
		<Card testID="export-result" className="p-0 pb-1">
			<View className="flex-row items-center gap-3 p-4">
				<View role="status" className="flex-1">
					<Text variant="subheading">Ready</Text>
					{instructions ? <Text variant="detail">{instructions}</Text> : null}
				</View>
				<Button isCompact variant="secondary" label="Done" onPress={dismissExportJob} />
			</View>
			<ScrollView nestedScrollEnabled className="max-h-72">
				{missingPhotoDays.length > 0 && (
					<MissingPhotosRow missingPhotoDays={missingPhotoDays} />
				)}
				{outputs.map((output) => (
					<OutputRow key={output.title} output={output} />
				))}
			</ScrollView>
		</Card>
	);
}

/** A job's progress, its outputs, or why it failed. */
export function ExportJobCard({ job: { kind, status } }: { readonly job: ExportJob }) {
	if (status.name === 'finished') return <ResultCard {...status.result} />;
	if (status.name === 'failed') {
		return (
			<Notice isError icon={CircleAlert} title="That didn’t finish" message={status.message}>
				<Button isCompact variant="secondary" label="Dismiss" onPress={dismissExportJob} />
			</Notice>
		);
	}
	return (
		<Card className="gap-4">
			{status.progress ? (
				<ProgressBar label={PROGRESS_LABELS[kind]} {...status.progress} />
			) : (
				<View className="flex-row items-center justify-between pb-3.5">
					<Text variant="strong">{PROGRESS_LABELS[kind]}</Text>
					<Spinner />
				</View>
			)}
			<Button isCompact variant="secondary" label="Cancel" onPress={dismissExportJob} />
		</Card>
	);
}
