import type { Entry } from '@/types/entry';

import { MarkdownView } from '../markdown/markdown-view';
import { EntryPhotoTile } from '../photo/entry-photos';

interface EntryBodyProps {
	readonly entry: Entry;
	readonly onHashtagPress?: (tag: string) => void;
}

/** The rendered text, on the entry page and in the editor's preview. */
export function EntryBody({ entry, onHashtagPress }: EntryBodyProps) {
	return (
		<MarkdownView
			text={entry.text}
			onHashtagPress={onHashtagPress}
			renderPhoto={(photoId, caption) => (
				<EntryPhotoTile entry={entry} photoId={photoId} caption={caption} />
			)}
		/>
	);
}
