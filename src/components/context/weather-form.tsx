import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { Controller, useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { z } from 'zod';

import { UserError } from '@/errors/user-error';
import { locale } from '@/platform/locale';
import { createTemperatureSchema } from '@/services/context/context-input';
import { fetchTypicalWeather } from '@/services/context/weather';
import { setEntryFields } from '@/services/entry/entry-updates';
import { apiClient } from '@/stores/account-store';
import type { Coordinates } from '@/types/geography';
import { parseWeatherCode, toFahrenheit, WEATHER_CODES, WEATHER_LABELS } from '@common/weather';

import { Button } from '../ui/button';
import { ChoiceChips } from '../ui/chip';
import { ErrorMessage } from '../ui/error-message';
import { FormField } from '../ui/form-field';
import { WEATHER_ICONS } from './context-items';
import type { ItemFormProps } from './item-form-props';

const { usesFahrenheit } = locale;
const CONDITION_OPTIONS = WEATHER_CODES.map((value) => ({
	value,
	label: WEATHER_LABELS[value],
	icon: WEATHER_ICONS[value],
}));
/** The numeric keypads of iOS have no minus sign. */
const KEYBOARD_TYPE = Platform.select({
	ios: 'numbers-and-punctuation',
	android: 'numeric',
} as const);

const formSchema = z
	.object({ tempC: createTemperatureSchema(usesFahrenheit), weatherCode: z.string().nullable() })
	.refine(({ tempC, weatherCode }) => tempC !== null || weatherCode !== null, {
		path: ['tempC'],
		error: 'Enter a temperature or choose the conditions.',
	});

export function WeatherForm({ entry, onSave }: ItemFormProps) {
	const { lat, lng, tempC, weatherCode, weatherSource } = entry.context;
	const {
		control,
		handleSubmit,
		formState: { isDirty },
	} = useForm({
		resolver: zodResolver(formSchema),
		defaultValues: {
			tempC:
				tempC === null
					? ''
					: String(Math.round(usesFahrenheit ? toFahrenheit(tempC) : tempC)),
			weatherCode,
		},
	});
	const weatherLookup = useMutation({
		mutationFn: async (coordinates: Coordinates) => {
			const weather = await fetchTypicalWeather(apiClient, coordinates, entry);
			if (!weather) throw new UserError('There are no climate records near this place.');
			return setEntryFields({ weather });
		},
	});
	// An average that is saved unchanged stays marked as typical.
	const submitWeather = handleSubmit((values) =>
		onSave(
			isDirty
				? setEntryFields({ weather: { ...values, weatherSource: 'manual' } })
				: (state) => state,
		),
	);

	return (
		<>
			<FormField
				control={control}
				name="tempC"
				label={`Temperature in ${usesFahrenheit ? '°F' : '°C'}`}
				keyboardType={KEYBOARD_TYPE}
				enterKeyHint="done"
				description={
					weatherSource === 'climate'
						? 'Typical for this place, date and hour. Change it to what you saw.'
						: undefined
				}
				onSubmitEditing={() => submitWeather()}
			/>
			<Controller
				control={control}
				name="weatherCode"
				render={({ field }) => (
					<ChoiceChips
						label="Conditions"
						options={CONDITION_OPTIONS}
						value={parseWeatherCode(field.value)}
						onChange={field.onChange}
					/>
				)}
			/>
			{lat !== null && lng !== null && weatherSource !== 'climate' && (
				<Button
					variant="secondary"
					label="Use typical weather"
					isBusy={weatherLookup.isPending}
					onPress={() => weatherLookup.mutate({ lat, lng }, { onSuccess: onSave })}
				/>
			)}
			<ErrorMessage error={weatherLookup.error} />
			<Button label="Save" onPress={submitWeather} />
		</>
	);
}
