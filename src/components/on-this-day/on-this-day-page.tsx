import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState } from 'react';

import { useOnThisDay } from '@/hooks/use-looking-back';
import { useToday } from '@/hooks/use-today';
import { formatLocalDay } from '@/utils/format-date';
import { addLocalDays } from '@common/time-zone';

import { PeriodStepper } from '../calendar/period-stepper';
import { EntryList } from '../entry-list/entry-list';
import { Page } from '../layout/page';
import { DateJumpButton } from '../timeline/date-jump-button';
import { Card } from '../ui/card';
import { StatusView } from '../ui/status-view';
import { formatAnniversaryLabel } from './anniversary-label';

export function OnThisDayPage() {
	const today = useToday();
	const [chosenDay, setChosenDay] = useState<string>();
	const localDay = chosenDay ?? today;
	const query = useOnThisDay(localDay, today);
	const title = formatLocalDay(localDay, 'monthDay');
	return (
		<Page
			title="On This Day"
			layout="list"
			actions={<DateJumpButton selectedDay={localDay} onJump={setChosenDay} />}
		>
			<Card className="mx-4 mb-1 p-2">
				<PeriodStepper
					title={title}
					unit="day"
					onStep={(step) => setChosenDay(addLocalDays(localDay, step))}
				/>
			</Card>
			<EntryList
				query={query}
				formatLabel={formatAnniversaryLabel}
				emptyView={
					<StatusView
						icon={Sunrise}
						message={`Nothing from ${title} yet. What you write on this day comes back here each year.`}
					/>
				}
			/>
		</Page>
	);
}
