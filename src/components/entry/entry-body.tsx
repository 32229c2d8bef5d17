import type { Entry } from '@/types/entry';

import { MarkdownView } from '../markdown/markdown-view';
import { EntryPhotoTile } from '../photo/entry-photos';

/** The rendered text, on the entry page and in the editor's preview. */
export function EntryBody({ entry }: { readonly entry: Entry }) {
	return (
		<MarkdownView
			text={entry.text}
			renderPhoto={(photoId, caption) => (
				<EntryPhotoTile entry={entry} photoId={photoId} caption={caption} />
			)}
		/>
	);
}
