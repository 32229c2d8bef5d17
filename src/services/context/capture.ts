import type { LocationSource } from '@/platform/location/types';
import type { ActivitySource, StepSource } from '@/platform/motion/types';
import type { MusicSource } from '@/platform/music/types';
import type { EntryDate } from '@/types/entry';
import { fromLocalDateTime, toLocalDay } from '@common/time-zone';

import { getDeviceValue } from '../device-values';
import type { EntryFields } from '../entry/entry-fields';
import { updateEntries } from '../entry/entry-store';
import { backfillEntryFields } from '../entry/entry-updates';
import { readEntryContent } from '../entry/read-entry';
import type { Journal } from '../journal';
import { queueContextCompletion } from './completion-queue';
import { CONTEXT_ITEMS, type ContextItem, getContextToggle } from './context-settings';

/** A later reading, as after the app was suspended, no longer describes the moment of writing. */
const MAX_READING_DELAY_MS = 2 * 60_000;

export interface CaptureSources {
	readonly activitySource: ActivitySource | null;
	readonly locationSource: Pick<LocationSource, 'getPosition'>;
	readonly musicSource: MusicSource;
	readonly stepSource: StepSource | null;
}

/** A source without a reading yields `undefined`, because null would mark the item as removed. */
async function readSource(
	sources: CaptureSources,
	item: ContextItem,
	{ createdAt, timeZone }: EntryDate,
): Promise<EntryFields> {
	switch (item) {
		case 'place':
			return { coordinates: (await sources.locationSource.getPosition()) ?? undefined };
		case 'steps': {
			const midnight = fromLocalDateTime(
				`${toLocalDay(createdAt, timeZone)}T00:00`,
				timeZone,
			);
			return {
				steps: (await sources.stepSource?.getStepCount(midnight, createdAt)) ?? undefined,
			};
		}
		case 'activity':
			return { activity: (await sources.activitySource?.getActivity()) ?? undefined };
		case 'music':
			return { music: (await sources.musicSource.getNowPlaying()) ?? undefined };
		case 'weather':
			return {};
	}
}

/**
 * Reads each enabled source once for the draft that was just created at `date`. Readings are stored
 * as they arrive, unless the writer has changed the date or that item. It never rejects.
 */
export async function captureContext(
	journal: Journal,
	sources: CaptureSources,
	entryId: string,
	date: EntryDate,
): Promise<void> {
	const captureItem = async (item: ContextItem) => {
		if (!(await getDeviceValue(journal, getContextToggle(item)))) return;
		const values = await readSource(sources, item, date);
		if (journal.getTime() - date.createdAt > MAX_READING_DELAY_MS) return;
		await updateEntries(journal, [entryId], (state, author) =>
			state.fields[item] || readEntryContent(state).createdAt !== date.createdAt
				? state
				: backfillEntryFields(values)(state, author),
		);
		if (values.coordinates) await queueContextCompletion(journal, [entryId]);
	};
	await Promise.allSettled(CONTEXT_ITEMS.map(captureItem));
}
