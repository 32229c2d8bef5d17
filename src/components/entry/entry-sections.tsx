import { View } from 'react-native';

import { navigateToTag } from '@/stores/tag-route-store';
import type { Entry } from '@/types/entry';

import { EntryContextCard } from '../context/entry-context-card';
import { HistoryLink } from '../history/history-link';
import { EntryGallery } from '../photo/entry-photos';
import { ConflictBanner } from '../conflict/conflict-banner';
import { EntrySharing } from '../publishing/entry-sharing';
import { EntryBody } from './entry-body';
import { EntryTags } from './entry-tags';
import { TrashNotice } from './trash-notice';

/** The entry page's column, top to bottom. A section with nothing to show renders null. */
export function EntrySections({ entry }: { readonly entry: Entry }) {
	return (
		<>
			<TrashNotice entry={entry} />
			<ConflictBanner entry={entry} />
			<View testID="entry-body" className={entry.text ? 'px-1' : 'hidden'}>
				<EntryBody entry={entry} onHashtagPress={navigateToTag} />
			</View>
			<EntryGallery entry={entry} />
			<EntryTags entry={entry} />
			<EntryContextCard entry={entry} />
			<EntrySharing entry={entry} />
			<HistoryLink entryId={entry.id} />
		</>
	);
}
