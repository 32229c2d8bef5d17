import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, use, useState } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { twJoin } from 'tailwind-merge';

import { useToday } from '@/hooks/use-today';
import { locale } from '@/platform/locale';
import { formatLocalDay, formatWeekday } from '@/utils/format-date';

import { Card } from './card';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { MonthChooser } from './month-chooser';
import { Text } from './text';
import { Touchable } from './touchable';

interface MonthGridProps {
	/** `yyyy-MM-dd`. The grid turns to its month whenever it changes. */
	readonly selectedDay: string | undefined;
	readonly onSelectDay: (localDay: string) => void;
	/** The days that get a dot. */
	readonly markedDays?: ReadonlySet<string>;
	/** Receives `yyyy-MM`. */
	readonly onMonthChange?: (month: string) => void;
}

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };
const WEEKDAYS = Array.from({ length: 7 }, (_, index) => (locale.firstWeekday + index) % 7);

const GridContext = createContext<(MonthGridProps & { readonly today: string }) | null>(null);

function DayCell({ date }: { readonly date?: DateData }) {
	const grid = use(GridContext);
	if (!grid || !date) return null;
	const localDay = date.dateString;
	const isSelected = localDay === grid.selectedDay;
	const isMarked = grid.markedDays?.has(localDay);
	const label = [
		formatLocalDay(localDay, 'full'),
		isMarked && 'has entries',
		isSelected && 'selected',
	];
	return (
		<Touchable
			testID={`day-${localDay}`}
			aria-label={label.filter(Boolean).join(', ')}
			onPress={() => grid.onSelectDay(localDay)}
			className="h-[44px] w-full items-center justify-center rounded-full"
		>
			<View
				className={twJoin(
					'size-[38px] items-center justify-center rounded-full',
					isSelected ? 'bg-accent' : localDay === grid.today && 'bg-default',
				)}
			>
				<Text
					maxFontSizeMultiplier={1.3}
					tone={isSelected ? 'inverse' : undefined}
					className="text-[15px] leading-[20px]"
				>
					{date.day}
				</Text>
				{isMarked && (
					<View
						testID="day-dot"
						className={twJoin(
							'absolute bottom-[4px] size-[4px] rounded-full',
							isSelected ? 'bg-accent-foreground' : 'bg-accent',
						)}
					/>
				)}
			</View>
		</Touchable>
	);
}

function WeekdayHeader() {
	return (
		<View aria-hidden className="flex-row pb-1">
			{WEEKDAYS.map((weekday) => (
				<Text
					key={weekday}
					variant="caption"
					maxFontSizeMultiplier={1.3}
					numberOfLines={1}
					className="flex-1 text-center text-[12px]"
				>
					{formatWeekday(weekday, 'shortWeekday')}
				</Text>
			))}
		</View>
	);
}

/** A month of days in a card. Its title opens a jump to any month and year. */
export function MonthGrid(props: MonthGridProps) {
	const { selectedDay, onMonthChange } = props;
	const today = useToday();
	const [isChoosingMonth, setIsChoosingMonth] = useState(false);
	const [browsed, setBrowsed] = useState<{ month: string; selectedDay: string | undefined }>();
	if (browsed && browsed.selectedDay !== selectedDay) setBrowsed(undefined);
	const month = browsed?.month ?? (selectedDay ?? today).slice(0, 7);
	const title = formatLocalDay(`${month}-01`, 'monthYear');

	const showMonth = (nextMonth: string) => {
		setIsChoosingMonth(false);
		if (!/^[1-9]\d{3}-/.test(nextMonth)) return;
		setBrowsed({ month: nextMonth, selectedDay });
		onMonthChange?.(nextMonth);
	};
	const shiftMonth = (monthCount: number) =>
		showMonth(lightFormat(addMonths(parseISO(month), monthCount), 'yyyy-MM'));

	return (
		<Card className="px-2 pt-2 pb-3">
			<View className="flex-row items-center pb-1">
				<Touchable
					aria-label={`${title}, choose month and year`}
					aria-expanded={isChoosingMonth}
					onPress={() => setIsChoosingMonth(!isChoosingMonth)}
					className="min-h-11 flex-1 flex-row items-center gap-1.5 rounded-2xl px-3"
				>
					<Text variant="subheading" className="shrink">
						{title}
					</Text>
					<Icon icon={ChevronDown} size={16} tone="muted" />
				</Touchable>
				{!isChoosingMonth && (
					<>
						<IconButton
							icon={ChevronLeft}
							label="Previous month"
							onPress={() => shiftMonth(-1)}
						/>
						<IconButton
							icon={ChevronRight}
							label="Next month"
							onPress={() => shiftMonth(1)}
						/>
					</>
				)}
			</View>
			{isChoosingMonth ? (
				<MonthChooser month={month} onChoose={showMonth} />
			) : (
				<GridContext value={{ ...props, today }}>
					<Calendar
						key={month}
						initialDate={`${month}-01`}
						firstDay={locale.firstWeekday}
						hideExtraDays
						customHeader={WeekdayHeader}
						dayComponent={DayCell}
						theme={CALENDAR_THEME}
						style={CALENDAR_STYLE}
					/>
				</GridContext>
			)}
		</Card>
	);
}
