import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { useEntryList } from '@/hooks/use-entry-lists';
import { useNewEntry } from '@/hooks/use-entry-navigation';
import { useIsWideLayout } from '@/hooks/use-layout';
import { useToday } from '@/hooks/use-today';
import { formatLocalDay } from '@/utils/format-date';

import { EntryList } from '../entry-list/entry-list';
import { Page } from '../layout/page';
import { Button } from '../ui/button';
import { ChoiceChips } from '../ui/chip';
import { IconButton } from '../ui/icon-button';
import { createLazyComponent, loadSecondaryScreens } from '../ui/lazy-component';
import { Text } from '../ui/text';
import { JournalDayPicker } from './journal-day-picker';

const YearView = createLazyComponent(async () => (await loadSecondaryScreens()).YearView);

const PERIODS = [
	{ value: 'month', label: 'Month' },
	{ value: 'year', label: 'Year' },
] as const;

export function CalendarPage() {
	const today = useToday();
	const isWide = useIsWideLayout();
	const [period, setPeriod] = useState<'month' | 'year'>('month');
	const [selectedDay, setSelectedDay] = useState(today);
	const [month, setMonth] = useState(today.slice(0, 7));
	const query = useEntryList({ fromDay: selectedDay, toDay: selectedDay });
	const startNewEntry = useNewEntry();
	// A new key returns the grid to the selected day's month.
	const [gridKey, setGridKey] = useState(0);

	const showDay = (localDay: string) => {
		setPeriod('month');
		setSelectedDay(localDay);
		setMonth(localDay.slice(0, 7));
		setGridKey(gridKey + 1);
	};
	const isYear = period === 'year';
	const isShowingToday = selectedDay === today && today.startsWith(month);
	return (
		<Page
			isTab
			title="Calendar"
			layout={isYear && isWide ? 'fill' : 'list'}
			actions={
				!isYear &&
				!isShowingToday && (
					<Button
						isCompact
						variant="ghost"
						label="Today"
						onPress={() => showDay(today)}
					/>
				)
			}
			floatingButtons={
				!isYear && (
					<IconButton
						variant="primary"
						icon={Plus}
						label="Write on this day"
						onPress={() => startNewEntry({ localDay: selectedDay })}
					/>
				)
			}
		>
			<View className="px-4">
				<ChoiceChips
					label="Period"
					options={PERIODS}
					value={period}
					onChange={(value) =>
						value === 'year' ? setPeriod(value) : showDay(selectedDay)
					}
				/>
			</View>
			{isYear ? (
				<YearView initialYear={parseInt(month)} onSelectDay={showDay} />
			) : (
				<EntryList
					query={query}
					header={
						<View className="px-4 pt-1 pb-2">
							<JournalDayPicker
								key={gridKey}
								selectedDay={selectedDay}
								onSelectDay={setSelectedDay}
								onMonthChange={setMonth}
							/>
						</View>
					}
					emptyView={
						<Text tone="muted" className="px-10 py-8 text-center">
							Nothing written on {formatLocalDay(selectedDay, 'short')}.
						</Text>
					}
				/>
			)}
		</Page>
	);
}
