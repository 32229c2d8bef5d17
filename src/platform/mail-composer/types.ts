import type { OutputAddress } from '../output-files/types';

export interface MailMessage {
	readonly subject: string;
	readonly text: string;
	/** Refers to an attachment as `cid:<fileName>`. */
	readonly html?: string;
	readonly attachments: readonly OutputAddress[];
}

export interface MailComposer {
	/** `full` shows attached photos inside an HTML body, `text` after it, and `none` flattens HTML. */
	readonly htmlSupport: 'full' | 'text' | 'none';
	/** False without a mail account (iOS) or a mail app (Android). */
	isAvailable(): Promise<boolean>;
	/** Opens a draft. One that no mail app can be handed is downloaded as `draftFile`. */
	composeMessage(
		message: MailMessage,
		draftFile: OutputAddress,
	): Promise<'opened' | 'downloaded'>;
}
