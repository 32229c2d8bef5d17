import { readGazetteerFile } from '@/platform/geodata';
import { cacheSuccess } from '@/utils/cache-success';

export const loadGazetteer = cacheSuccess(async () => {
	const [{ parseGazetteer }, buffer] = await Promise.all([
		import('@/services/context/gazetteer'),
		readGazetteerFile(),
	]);
	return parseGazetteer(buffer);
});
