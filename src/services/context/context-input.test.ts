import { expect, test } from 'vitest';

import { createTemperatureSchema, stepCountSchema } from './context-input';

test.each([
	[' 12,345 ', 12_345],
	['12.345', 12_345],
	['0', 0],
	['12.5', undefined],
	['-3', undefined],
	['9999999', undefined],
	['', undefined],
])('parses the step count "%s" as %s', (text, expected) => {
	expect(stepCountSchema.safeParse(text).data).toBe(expected);
});

test.each([
	['−3,5', false, -3.5],
	['50°', true, 10],
	['', false, null],
	['100', false, undefined],
	['warm', false, undefined],
])('parses the temperature "%s" (Fahrenheit: %s) as %s °C', (text, usesFahrenheit, expected) => {
	expect(createTemperatureSchema(usesFahrenheit).safeParse(text).data).toBe(expected);
});
