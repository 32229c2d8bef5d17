import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { describeError } from '@/errors/user-error';
import { RECORDS_QUERY_KEY } from '@/hooks/query-keys';
import { useRuntime } from '@/hooks/use-runtime';
import { runExportJob } from '@/runtime/export/export-job';
import {
	countMatchingEntries,
	type ExportFilter,
	isWholeJournal,
	NO_MATCH_MESSAGE,
} from '@/services/export/export-filter';
import { MAX_ENTRIES_PER_VOLUME } from '@/services/export/limits';
import { type FileFormat, useExportStore } from '@/stores/export-store';
import { formatCount } from '@/utils/format-number';

import { Page } from '../layout/page';
import { Button } from '../ui/button';
import { RadioRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { Text } from '../ui/text';
import { ExportFilterRows } from './export-filter-rows';
import { ExportJobCard } from './export-job-card';
import { FILE_FORMATS } from './format-options';
import { useLastBackupLabel } from './use-last-backup-label';

function describeMatches(entryCount: number | undefined): string {
	if (entryCount === undefined) return 'Counting…';
	return entryCount === 0
		? NO_MATCH_MESSAGE
		: formatCount(entryCount, 'entry matches', 'entries match');
}

export function ExportPage() {
	const runtime = useRuntime();
	const parameters = useLocalSearchParams<{ format?: string }>();
	const [format, setFormat] = useState<FileFormat>(
		parameters.format === 'backup' ? 'backup' : 'pdf',
	);
	const [filter, setFilter] = useState<ExportFilter>({});
	const job = useExportStore((state) => state.job);
	const lastBackupLabel = useLastBackupLabel();
	const { data: entryCount, error } = useQuery({
		queryKey: [RECORDS_QUERY_KEY, 'export-count', filter],
		queryFn: () => countMatchingEntries(runtime.journal, filter),
		placeholderData: keepPreviousData,
		gcTime: 0,
	});
	const footnotes: Record<FileFormat, string | undefined> = {
		pdf:
			(entryCount ?? 0) > MAX_ENTRIES_PER_VOLUME
				? `A PDF holds up to ${MAX_ENTRIES_PER_VOLUME} entries, so you will get numbered parts.`
				: undefined,
		backup: isWholeJournal(filter)
			? 'Anyone who has the file can read it, so keep it somewhere safe.'
			: 'With these filters, the backup holds only part of your journal.',
		markdown: undefined,
	};

	return (
		<Page title="Export" subtitle={lastBackupLabel}>
			{job ? (
				<ExportJobCard job={job} />
			) : (
				<>
					<ExportFilterRows filter={filter} onChange={setFilter} />
					<View role="radiogroup" aria-label="Format">
						<RowGroup label="Format" footnote={footnotes[format]}>
							{FILE_FORMATS.map(({ kind, ...option }) => (
								<RadioRow
									key={kind}
									isSelected={kind === format}
									onPress={() => setFormat(kind)}
									{...option}
								/>
							))}
						</RowGroup>
					</View>
					<View className="gap-3">
						<Text
							role="status"
							aria-live="polite"
							tone={error ? 'danger' : 'muted'}
							className="text-center"
						>
							{error ? describeError(error) : describeMatches(entryCount)}
						</Text>
						<Button
							label="Export"
							isDisabled={entryCount === 0}
							onPress={() => void runExportJob(runtime, format, filter)}
						/>
					</View>
				</>
			)}
		</Page>
	);
}
