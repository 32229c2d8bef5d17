import { outputFiles } from '../output-files';
import { getOriginFile } from '../output-files/origin-file';
import type { OutputAddress } from '../output-files/types';
import { formatMailtoUrl, formatMimeDraft } from './mime-draft';
import type { MailComposer } from './types';

/** Windows drops or truncates a longer address. */
const MAX_MAILTO_LENGTH = 2000;

async function readAttachment(address: OutputAddress): Promise<Uint8Array> {
	return new Uint8Array(await (await getOriginFile(address)).arrayBuffer());
}

export const mailComposer: MailComposer = {
	htmlSupport: 'full',
	isAvailable: async () => true,
	async composeMessage(message, draftFile) {
		const href = formatMailtoUrl(message);
		if (message.html === undefined && href.length <= MAX_MAILTO_LENGTH) {
			// A new tab keeps a web mail handler from replacing the journal.
			Object.assign(document.createElement('a'), { href, target: '_blank' }).click();
			return 'opened';
		}
		const draft = await formatMimeDraft(message, readAttachment);
		await outputFiles.writeFile(draftFile, (write) => write(new TextEncoder().encode(draft)));
		await outputFiles.deliverFile(draftFile);
		return 'downloaded';
	},
};
