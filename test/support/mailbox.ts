import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAIL_TIMEOUT_MS = 30_000;

export interface SignInMail {
	readonly to: string;
	readonly text: string;
	readonly html: string;
	readonly link: string;
	readonly token: string;
	readonly verificationCode: string;
}

/** Starts a real SMTP server on loopback that keeps what it receives. */
export async function startMailbox(port = 0) {
	const unreadMails: SignInMail[] = [];
	const events = new EventEmitter();
	const smtpServer = new SMTPServer({
		disabledCommands: ['AUTH', 'STARTTLS'],
		disableReverseLookup: true,
		closeTimeout: 1,
		onData(stream, session, callback) {
			simpleParser(stream).then(({ text = '', html }) => {
				const [link = '', token = ''] = /\S+token=(\S+)/.exec(text) ?? [];
				const verificationCode = /^\d{8}$/m.exec(text)?.[0] ?? '';
				const to = session.envelope.rcptTo[0]?.address ?? '';
				unreadMails.push({ to, text, html: html || '', link, token, verificationCode });
				events.emit('mail');
				callback();
			}, callback);
		},
	});
	// A killed server process resets its connection.
	smtpServer.on('error', () => undefined);
	await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
	const address = smtpServer.server.address() as AddressInfo;
	return {
		port: address.port,
		url: `smtp://127.0.0.1:${address.port}`,
		unreadMails,
		/** Removes and returns the oldest unread mail to `email`, waiting for one if necessary. */
		async waitForMail(email: string): Promise<SignInMail> {
			const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
			for (;;) {
				const mail = unreadMails.find(({ to }) => to === email);
				if (mail) {
					unreadMails.splice(unreadMails.indexOf(mail), 1);
					return mail;
				}
				await once(events, 'mail', { signal });
			}
		},
		close: () => new Promise<void>((resolve) => smtpServer.close(() => resolve())),
	};
}
