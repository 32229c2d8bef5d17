import { UserError } from '@/errors/user-error';
import { mailComposer } from '@/platform/mail-composer';
import type { MailMessage } from '@/platform/mail-composer/types';
import type { OutputAddress } from '@/platform/output-files/types';
import { shareText } from '@/platform/text-share';
import { embedPhoto } from '@/services/export/entry-photos';
import { MAX_MESSAGE_BYTES, MESSAGE_TOO_LARGE } from '@/services/export/limits';
import {
	formatSubject,
	loadMessageContent,
	type MessageContent,
} from '@/services/export/message-content';
import type { ExportOutput, ExportResult } from '@/stores/export-store';
import { showToast } from '@/stores/toast';
import type { ResolvedPhoto } from '@common/markdown/html';

import { type JobContext, toFileOutput, writeOutputFile } from './job-context';
import { prepareVolumes } from './print-outputs';

/** Android passes text to another app in an intent, whose size is limited. Longer text is a file. */
const MAX_INLINE_TEXT_LENGTH = 50_000;

function toMailOutput(
	{ directoryName }: JobContext,
	baseName: string,
	message: MailMessage,
): ExportOutput {
	const draftFile = { directoryName, fileName: `${baseName}.eml`, mimeType: 'message/rfc822' };
	const composeDraft = async () => {
		if ((await mailComposer.composeMessage(message, draftFile)) === 'downloaded') {
			showToast('Draft downloaded. Open it in your mail app.');
		}
	};
	return { title: 'Write the email', description: message.subject, deliver: composeDraft };
}

/** Attaches `file` to a draft, or offers it in the share sheet where there is no mail account. */
async function toAttachmentOutput(
	context: JobContext,
	{ subject, baseName }: Pick<MessageContent, 'subject' | 'baseName'>,
	file: OutputAddress,
): Promise<ExportOutput> {
	return (await mailComposer.isAvailable())
		? toMailOutput(context, baseName, { subject, text: '', attachments: [file] })
		: toFileOutput(subject, file);
}

function writeTextFile(
	context: JobContext,
	{ baseName, text }: MessageContent,
): Promise<OutputAddress> {
	return writeOutputFile(context, `${baseName}.txt`, 'text/plain', text);
}

async function toSharedTextOutput(
	context: JobContext,
	content: MessageContent,
): Promise<ExportOutput> {
	const { subject, text } = content;
	return shareText && text.length <= MAX_INLINE_TEXT_LENGTH
		? { title: subject, deliver: async () => shareText?.(text) }
		: toFileOutput(subject, await writeTextFile(context, content));
}

async function toTextMailOutput(
	context: JobContext,
	content: MessageContent,
): Promise<ExportOutput> {
	const { subject, baseName, text } = content;
	if (!(await mailComposer.isAvailable())) return toSharedTextOutput(context, content);
	return process.env.EXPO_OS === 'android' && text.length > MAX_INLINE_TEXT_LENGTH
		? toAttachmentOutput(context, content, await writeTextFile(context, content))
		: toMailOutput(context, baseName, { subject, text, attachments: [] });
}

async function toHtmlMailOutput(
	context: JobContext,
	content: MessageContent,
): Promise<ExportOutput> {
	const { subject, baseName, text, photos } = content;
	if (mailComposer.htmlSupport === 'none' || !(await mailComposer.isAvailable())) {
		const html = content.renderHtml((photoId) => embedPhoto(photos.get(photoId)));
		return toAttachmentOutput(
			context,
			content,
			await writeOutputFile(context, `${baseName}.html`, 'text/html', html),
		);
	}
	const attachments: OutputAddress[] = [];
	const inlinePhotos = new Map<string, ResolvedPhoto>();
	for (const [photoId, { bytes, width, height }] of photos) {
		const fileName = `photo-${attachments.length + 1}.jpg`;
		attachments.push(await writeOutputFile(context, fileName, 'image/jpeg', bytes));
		if (mailComposer.htmlSupport === 'full')
			inlinePhotos.set(photoId, { src: `cid:${fileName}`, width, height });
	}
	const html = content.renderHtml((photoId) => inlinePhotos.get(photoId) ?? null);
	return toMailOutput(context, baseName, { subject, text, html, attachments });
}

const OUTPUT_BUILDERS = {
	share: toSharedTextOutput,
	'mail-text': toTextMailOutput,
	'mail-html': toHtmlMailOutput,
};

export async function prepareMessage(
	context: JobContext,
	kind: keyof typeof OUTPUT_BUILDERS,
): Promise<ExportResult> {
	const content = await loadMessageContent(context, { hasPhotos: kind === 'mail-html' });
	return {
		outputs: [await OUTPUT_BUILDERS[kind](context, content)],
		missingPhotoDays: content.missingPhotoDays,
	};
}

export async function preparePdfMail(context: JobContext): Promise<ExportResult> {
	// The HTML holds its photos as base64, so it is a third larger than the PDF.
	const maxHtmlBytes = (MAX_MESSAGE_BYTES * 4) / 3;
	const first = await prepareVolumes(context, {
		audience: 'recipient',
		hasTitlePage: false,
		maxHtmlBytes,
	}).next();
	if (first.done || first.value.partNumber) throw new UserError(MESSAGE_TOO_LARGE);
	const { pdfFile, period, baseName, missingPhotoDays, openPrintDialog } = first.value;
	const subject = formatSubject(period);
	if (pdfFile)
		return {
			missingPhotoDays,
			outputs: [await toAttachmentOutput(context, { subject, baseName }, pdfFile)],
		};
	return {
		missingPhotoDays,
		instructions: 'Save the PDF first, then attach it to your email.',
		outputs: [
			{
				title: 'Save the PDF',
				description: 'Choose “Save as PDF” in the print dialog',
				deliver: openPrintDialog,
			},
			toMailOutput(context, baseName, { subject, text: '', attachments: [] }),
		],
	};
}
