import { createTransport } from 'nodemailer';

export interface MailMessage {
	readonly to: string;
	readonly subject: string;
	readonly text: string;
	readonly html: string;
}

export interface Mailer {
	sendMail(message: MailMessage): Promise<unknown>;
	verifyConnection(): Promise<unknown>;
}

const SMTP_TIMEOUT_MS = 15_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
	const transport = createTransport({
		url: smtpUrl,
		connectionTimeout: SMTP_TIMEOUT_MS,
		greetingTimeout: SMTP_TIMEOUT_MS,
		socketTimeout: SMTP_TIMEOUT_MS,
	});
	return {
		sendMail: (message) => transport.sendMail({ ...message, from }),
		verifyConnection: () => transport.verify(),
	};
}
