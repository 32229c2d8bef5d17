import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsWideLayout } from '@/hooks/use-layout';
import { useYearSummary } from '@/hooks/use-looking-back';
import { useToday } from '@/hooks/use-today';
import type { YearSummary } from '@/services/looking-back/year-summary';
import { formatCount, formatNumber } from '@/utils/format-number';

import { useHasDetailPane } from '../layout/panes';
import { Card } from '../ui/card';
import { LabelledGroup } from '../ui/row-group';
import { ErrorView, LoadingView } from '../ui/status-view';
import { Text } from '../ui/text';
import { MonthHeatMap } from './month-heat-map';
import { PeriodStepper } from './period-stepper';

function YearFigures({
	summary,
}: {
	readonly summary: YearSummary & { readonly currentStreak: number };
}) {
	if (summary.entryCount === 0) {
		return (
			<Text tone="muted" className="px-10 py-4 text-center">
				Nothing written in {summary.year}.
			</Text>
		);
	}
	const figures = {
		Entries: formatNumber(summary.entryCount),
		Words: formatNumber(summary.wordCount),
		Photos: formatNumber(summary.photoCount),
		Places: formatNumber(summary.placeCount),
		'Days written': formatNumber(summary.dayCount),
		'Longest streak': formatCount(summary.longestStreak, 'day'),
	};
	const streakNote = `You have written ${formatNumber(summary.currentStreak)} days in a row.`;
	return (
		<LabelledGroup footnote={summary.currentStreak > 1 ? streakNote : undefined}>
			<Card className="flex-row flex-wrap gap-y-4 ps-5 pe-2">
				{Object.entries(figures).map(([label, value]) => (
					<View key={label} accessible testID="year-figure" className="min-w-1/3 pe-2">
						<Text variant="subheading" className="text-2xl">
							{value}
						</Text>
						<Text variant="caption">{label}</Text>
					</View>
				))}
			</Card>
		</LabelledGroup>
	);
}

interface YearViewProps {
	readonly initialYear: number;
	readonly onSelectDay: (localDay: string) => void;
}

export function YearView({ initialYear, onSelectDay }: YearViewProps) {
	const [year, setYear] = useState(initialYear);
	const { data: summary, error, refetch } = useYearSummary(year, useToday());
	const hasDetailPane = useHasDetailPane();
	const monthWidth = useIsWideLayout() && !hasDetailPane ? '16.66%' : '33.33%';
	if (error) return <ErrorView error={error} onRetry={refetch} />;
	if (!summary) return <LoadingView />;
	return (
		<ScrollView contentContainerClassName="w-full max-w-[1040px] gap-2.5 px-4 pt-2 pb-8">
			<Card className="p-2">
				<PeriodStepper
					title={String(summary.year)}
					unit="year"
					onStep={(step) => setYear(clamp(year + step, 1000, 9999))}
				/>
				<View className="flex-row flex-wrap px-0.5 pb-1">
					{range(1, 13).map((monthNumber) => (
						<MonthHeatMap
							key={monthNumber}
							summary={summary}
							monthNumber={monthNumber}
							width={monthWidth}
							onSelectDay={onSelectDay}
						/>
					))}
				</View>
			</Card>
			<YearFigures summary={summary} />
		</ScrollView>
	);
}
