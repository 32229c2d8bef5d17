import { z } from 'zod';

/** Spacing of the climate table. The app rounds coordinates to it before it sends them. */
export const WEATHER_GRID_DEGREES = 0.5;

function createAngleSchema(limit: number) {
	const error = `expected a decimal number from -${limit} to ${limit}`;
	return z
		.string(error)
		.trim()
		.regex(/^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i, error)
		.transform(Number)
		.pipe(z.number(error).min(-limit, error).max(limit, error));
}

/** `GET /weather` needs no account. */
export const weatherQuerySchema = z.object({
	lat: createAngleSchema(90),
	lng: createAngleSchema(180),
	/** Wall-clock time at the coordinates; defaults to the current solar time there. */
	localTime: z.iso
		.datetime({ local: true, error: 'expected a time such as 2027-01-15T15:00' })
		.optional(),
});

/** Both values are null where the table has no data, as on the open ocean. */
export const weatherResponseSchema = z.object({
	tempC: z.number().nullable(),
	weatherCode: z.string().nullable(),
});
export type WeatherResponse = z.infer<typeof weatherResponseSchema>;

export function roundToWeatherGrid(angle: number): number {
	return Math.round(angle / WEATHER_GRID_DEGREES) * WEATHER_GRID_DEGREES;
}
