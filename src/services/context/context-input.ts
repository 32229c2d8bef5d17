// Rules for the context values that the writer types. Messages are shown beside the field.
import { z } from 'zod';

import { formatTemperature } from '@common/context-format';
import { toCelsius } from '@common/weather';

const MAX_LABEL_LENGTH = 200;
const MAX_STEP_COUNT = 500_000;
const MIN_TEMPERATURE_C = -90;
const MAX_TEMPERATURE_C = 60;

export const labelSchema = z
	.string()
	.trim()
	.max(MAX_LABEL_LENGTH, `Use at most ${MAX_LABEL_LENGTH} characters.`);

/** Accepts any thousands separator. */
export const stepCountSchema = z
	.string()
	.trim()
	.regex(/^(\d+|\d{1,3}([\s,.'’]\d{3})+)$/, 'Enter a whole number of steps.')
	.transform((text) => Number(text.replace(/\D/g, '')))
	.refine((stepCount) => stepCount <= MAX_STEP_COUNT, 'Enter at most 500,000 steps.');

/** Outputs degrees Celsius, or null for an empty field. Accepts a decimal comma. */
export function createTemperatureSchema(usesFahrenheit: boolean) {
	const [minimum, maximum] = [MIN_TEMPERATURE_C, MAX_TEMPERATURE_C].map((tempC) =>
		formatTemperature(tempC, usesFahrenheit),
	);
	const message = `Enter a number from ${minimum} to ${maximum}.`;
	return z
		.string()
		.trim()
		.regex(/^([-−+]?\d+([.,]\d+)?°?)?$/, message)
		.transform((text) => {
			if (!text) return null;
			const degrees = parseFloat(text.replace('−', '-').replace(',', '.'));
			return usesFahrenheit ? toCelsius(degrees) : degrees;
		})
		.refine(
			(tempC) => tempC === null || (tempC >= MIN_TEMPERATURE_C && tempC <= MAX_TEMPERATURE_C),
			message,
		);
}
