import { once } from 'es-toolkit/function/once';
import type { FastifyInstance } from 'fastify';

import { parseRequest } from '@common/api/errors';
import { weatherQuerySchema } from '@common/api/weather';
import { DAY_MS } from '@common/time-zone';

import type { ServerContext } from '../context';
import { loadClimateTable } from '../services/weather/climate-table';
import { getTypicalWeather } from '../services/weather/typical-weather';

const getClimateTable = once(loadClimateTable);

export function registerWeatherRoutes(
	app: FastifyInstance,
	context: Pick<ServerContext, 'getTime'>,
): void {
	app.get('/weather', async (request, reply) => {
		const { lat, lng, localTime } = parseRequest(weatherQuerySchema, request.query);
		const wallTime = new Date(
			localTime ? `${localTime.slice(0, 16)}Z` : context.getTime() + (lng / 360) * DAY_MS,
		);
		// The URL records where and when an entry was written, so no cache may keep it.
		reply.header('cache-control', 'no-store');
		return getTypicalWeather(await getClimateTable(), lat, lng, wallTime);
	});
}
