import { count, type SQL, sql } from 'drizzle-orm';

import { photoStates } from '@/db/schema/photo-states';

import type { Journal } from '../journal';
import { HAS_UNSENT_ORIGINAL } from './upload-queue';

export interface PhotoCounts {
	/** Trash included. */
	readonly photoCount: number;
	/** Photos on this device that the server is not known to have. */
	readonly unsentPhotoCount: number;
	/** Other photos, whose shrunk copy is on the server but whose original is only here. */
	readonly unsentOriginalCount: number;
	/** Photos that open at full size without a connection. */
	readonly offlineCount: number;
	readonly originalByteCount: number;
}

function countMatches(condition: SQL): SQL<number> {
	return sql<number>`count(*) filter (where ${condition})`;
}

export async function countPhotos({ database }: Journal): Promise<PhotoCounts> {
	const isOffline = sql`(original_byte_count > 0 or has_display)`;
	const [counts] = await database.orm
		.select({
			photoCount: count(),
			unsentPhotoCount: countMatches(sql`upload_state != 'uploaded' and ${isOffline}`),
			unsentOriginalCount: countMatches(
				sql`upload_state = 'uploaded' and ${HAS_UNSENT_ORIGINAL}`,
			),
			offlineCount: countMatches(isOffline),
			originalByteCount: sql<number>`total(original_byte_count)`,
		})
		.from(photoStates)
		.where(sql`is_referenced`);
	if (!counts) throw new Error('The aggregate over photo_states returned no row');
	return counts;
}
