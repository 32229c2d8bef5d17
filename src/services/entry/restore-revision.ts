import { UserError } from '@/errors/user-error';

import type { Journal } from '../journal';
import { openEditorSession } from './editor-session';
import type { Revision } from './revisions';

/** Saves `revision` as an edit of its own, so the text that it replaces becomes a revision. */
export async function restoreRevision(
	journal: Journal,
	{ entryId, text }: Revision,
): Promise<void> {
	const session = await openEditorSession(journal, entryId);
	if (!session) throw new UserError('This entry has been deleted for good.');
	await session.close(text);
}
