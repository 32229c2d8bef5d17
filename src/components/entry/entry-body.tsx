import type { Entry } from '@/types/entry';

import { MarkdownView } from '../markdown/markdown-view';

/** The rendered text, on the entry page and in the editor's preview. */
export function EntryBody({ entry }: { readonly entry: Entry }) {
	return <MarkdownView text={entry.text} />;
}
