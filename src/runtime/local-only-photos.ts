import { countPhotos } from '@/services/photo/photo-counts';
import { formatCount } from '@/utils/format-number';

import type { LocalOnlyDataSource } from './local-only-data';

export const listLocalOnlyPhotos: LocalOnlyDataSource = async ({ journal }, hasSession) => {
	const counts = await countPhotos(journal);
	const photoCount = hasSession ? counts.unsentPhotoCount : counts.offlineCount;
	const originalCount = hasSession ? counts.unsentOriginalCount : 0;
	return [
		...(photoCount > 0 ? [formatCount(photoCount, 'photo')] : []),
		...(originalCount > 0 ? [formatCount(originalCount, 'full-size photo original')] : []),
	];
};
