// The only entry to the export code, which is loaded on first use.
import { locale } from '@/platform/locale';
import { listMatchingEntryIds } from '@/services/export/export-filter';
import { renderOutgoingJpeg } from '@/services/photo/read-photo';
import type { ExportKind, ExportResult } from '@/stores/export-store';
import { usePreferenceStore } from '@/stores/preference-store';

import { prepareArchive } from './archive-outputs';
import type { JobContext } from './job-context';
import { prepareMessage, preparePdfMail } from './message-outputs';
import { preparePages } from './print-outputs';

const PHOTO_QUALITY = 0.8;

type JobRequest = Pick<
	JobContext,
	'runtime' | 'filter' | 'directoryName' | 'signal' | 'onProgress'
>;

export async function prepareOutputs(kind: ExportKind, request: JobRequest): Promise<ExportResult> {
	const { journal, photoLibrary } = request.runtime;
	const { fontFamily, fontSize } = usePreferenceStore.getState();
	const context: JobContext = {
		...request,
		journal,
		locale,
		style: { fontFamily, fontSize },
		entryIds: await listMatchingEntryIds(journal, request.filter),
		renderPhoto: (photoId, maxEdge) =>
			renderOutgoingJpeg(photoLibrary, photoId, maxEdge, PHOTO_QUALITY),
	};
	switch (kind) {
		case 'backup':
		case 'markdown':
			return prepareArchive(context, kind);
		case 'pdf':
		case 'print':
			return preparePages(context, kind);
		case 'mail-pdf':
			return preparePdfMail(context);
		default:
			return prepareMessage(context, kind);
	}
}
