import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { sum } from 'es-toolkit/math/sum';
import { type DimensionValue, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { locale } from '@/platform/locale';
import { getDayIndex, type YearSummary } from '@/services/looking-back/year-summary';
import { formatLocalDay } from '@/utils/format-date';
import { formatCount } from '@/utils/format-number';
import { addLocalDays } from '@common/time-zone';

import { usePalette } from '../ui/palette';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const EMPTY_OPACITY = 0.07;
const MIN_OPACITY = 0.3;

interface MonthHeatMapProps {
	readonly summary: YearSummary;
	/** January is 1. */
	readonly monthNumber: number;
	readonly width: DimensionValue;
	/** Receives the month's first day with an entry, or else its first day. */
	readonly onSelectDay: (localDay: string) => void;
}

/** A square for each day, in weeks: the more entries, the stronger its shade. */
export function MonthHeatMap({ summary, monthNumber, width, onSelectDay }: MonthHeatMapProps) {
	const { foreground } = usePalette();
	const firstDay = `${summary.year}-${String(monthNumber).padStart(2, '0')}-01`;
	const firstDate = parseISO(firstDay);
	const firstIndex = getDayIndex(firstDay);
	const entryCounts = summary.dayEntryCounts.slice(
		firstIndex,
		firstIndex + getDaysInMonth(firstDate),
	);
	const firstColumn = (firstDate.getDay() - locale.firstWeekday + 7) % 7;
	const maxCount = Math.max(...summary.dayEntryCounts);
	const firstWrittenIndex = Math.max(0, entryCounts.findIndex(Boolean));
	return (
		<Touchable
			aria-label={`${formatLocalDay(firstDay, 'monthYear')}, ${formatCount(sum(entryCounts), 'entry', 'entries')}`}
			className="gap-1 rounded-xl px-2.5 pt-1 web:hover:bg-background"
			style={{ width }}
			onPress={() => onSelectDay(addLocalDays(firstDay, firstWrittenIndex))}
		>
			<Text variant="caption" numberOfLines={1}>
				{formatLocalDay(firstDay, 'shortMonth')}
			</Text>
			<View aria-hidden style={{ aspectRatio: 7 / 6 }}>
				<Svg width="100%" height="100%" viewBox="0 0 70 60">
					{entryCounts.map((entryCount, index) => (
						<Rect
							key={index}
							x={((firstColumn + index) % 7) * 10}
							y={Math.floor((firstColumn + index) / 7) * 10}
							width={8.4}
							height={8.4}
							rx={2.4}
							fill={foreground}
							fillOpacity={
								entryCount === 0
									? EMPTY_OPACITY
									: MIN_OPACITY + ((1 - MIN_OPACITY) * entryCount) / maxCount
							}
						/>
					))}
				</Svg>
			</View>
		</Touchable>
	);
}
