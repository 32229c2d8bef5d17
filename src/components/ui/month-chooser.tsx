import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { formatLocalDay } from '@/utils/format-date';

import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

interface MonthChooserProps {
	/** `yyyy-MM`. */
	readonly month: string;
	readonly onChoose: (month: string) => void;
}

export function MonthChooser({ month, onChoose }: MonthChooserProps) {
	const [year, setYear] = useState(month.slice(0, 4));
	const isYearValid = /^[1-9]\d{3}$/.test(year);
	const shiftYear = (yearCount: number) => setYear(String(Number(year) + yearCount));
	return (
		<View className="gap-2 px-2">
			<View className="flex-row items-center justify-center gap-2">
				<IconButton
					icon={ChevronLeft}
					label="Previous year"
					disabled={!isYearValid}
					onPress={() => shiftYear(-1)}
				/>
				<TextInput
					aria-label="Year"
					inputMode="numeric"
					maxLength={4}
					selectTextOnFocus
					value={year}
					onChangeText={setYear}
					className="min-h-11 w-24 rounded-full bg-default text-center font-medium text-[1rem] text-foreground"
				/>
				<IconButton
					icon={ChevronRight}
					label="Next year"
					disabled={!isYearValid}
					onPress={() => shiftYear(1)}
				/>
			</View>
			<View className="flex-row flex-wrap">
				{MONTH_NUMBERS.map((monthNumber) => {
					const option = `${year}-${monthNumber}`;
					const isCurrent = option === month;
					return (
						<Touchable
							key={monthNumber}
							disabled={!isYearValid}
							onPress={() => onChoose(option)}
							className={twJoin(
								'min-h-12 w-1/3 items-center justify-center rounded-full',
								isCurrent && 'bg-accent',
							)}
						>
							<Text tone={isCurrent ? 'inverse' : undefined}>
								{formatLocalDay(`2000-${monthNumber}-01`, 'shortMonth')}
							</Text>
						</Touchable>
					);
				})}
			</View>
		</View>
	);
}
