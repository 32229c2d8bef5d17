import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import Clock from 'lucide-react-native/icons/clock';

import { locale } from '@/platform/locale';
import { formatTimeOfDay } from '@/utils/format-date';

import { Chip } from './chip';
import { usePalette } from './palette';

export interface TimeFieldProps {
	/** The accessible name. */
	readonly label: string;
	/** `HH:mm`. */
	readonly value: string;
	readonly onChange: (value: string) => void;
}

/** The platform's time picker, sized for the end of a `ListRow`. */
export function TimeField({ label, value, onChange }: TimeFieldProps) {
	const { foreground } = usePalette();
	const pickerProps = {
		mode: 'time',
		value: new Date(`2000-01-15T${value}:00`),
		onValueChange: (_event: unknown, date: Date) => onChange(lightFormat(date, 'HH:mm')),
	} as const;

	if (process.env.EXPO_OS === 'ios') {
		return (
			<DateTimePicker
				accessibilityLabel={label}
				display="compact"
				accentColor={foreground}
				{...pickerProps}
			/>
		);
	}
	return (
		<Chip
			aria-label={label}
			aria-valuetext={formatTimeOfDay(value)}
			icon={Clock}
			label={formatTimeOfDay(value)}
			onPress={() =>
				DateTimePickerAndroid.open({ is24Hour: locale.uses24HourClock, ...pickerProps })
			}
		/>
	);
}
