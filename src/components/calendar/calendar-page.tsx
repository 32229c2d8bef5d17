import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { useDaySummaries, useEntryList } from '@/hooks/use-entry-lists';
import { useNewEntry } from '@/hooks/use-entry-navigation';
import { useToday } from '@/hooks/use-today';
import { formatLocalDay } from '@/utils/format-date';

import { EntryList } from '../entry-list/entry-list';
import { Page } from '../layout/page';
import { Button } from '../ui/button';
import { DayPicker } from '../ui/day-picker';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

export function CalendarPage() {
	const today = useToday();
	const [selectedDay, setSelectedDay] = useState(today);
	const [month, setMonth] = useState(today.slice(0, 7));
	const { data: summaries } = useDaySummaries(`${month}-01`, `${month}-31`);
	const query = useEntryList({ fromDay: selectedDay, toDay: selectedDay });
	const startNewEntry = useNewEntry();
	// A new key returns the grid to the selected day's month.
	const [gridKey, setGridKey] = useState(0);

	const showToday = () => {
		setSelectedDay(today);
		setMonth(today.slice(0, 7));
		setGridKey(gridKey + 1);
	};
	const isShowingToday = selectedDay === today && today.startsWith(month);
	return (
		<Page
			isTab
			title="Calendar"
			layout="list"
			actions={
				!isShowingToday && (
					<Button isCompact variant="ghost" label="Today" onPress={showToday} />
				)
			}
			floatingButtons={
				<IconButton
					variant="primary"
					icon={Plus}
					label="Write on this day"
					onPress={() => startNewEntry({ localDay: selectedDay })}
				/>
			}
		>
			<EntryList
				query={query}
				header={
					<View className="px-4 pt-1 pb-2">
						<DayPicker
							key={gridKey}
							selectedDay={selectedDay}
							onSelectDay={setSelectedDay}
							onMonthChange={setMonth}
							markedDays={new Set(summaries?.map(({ localDay }) => localDay))}
						/>
					</View>
				}
				emptyView={
					<Text tone="muted" className="px-10 py-8 text-center">
						Nothing written on {formatLocalDay(selectedDay, 'short')}.
					</Text>
				}
			/>
		</Page>
	);
}
