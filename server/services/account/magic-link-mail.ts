import { escape } from 'es-toolkit/string/escape';

import { MAGIC_LINK_LIFETIME_MS } from '@common/api/limits';

import type { MailMessage } from '../mailer';

export interface MagicLink {
	readonly email: string;
	readonly platform: 'web' | 'phone';
	readonly token: string;
	readonly verificationCode: string;
}

const LINK_HINT = 'Open the link on the device where you asked to sign in.';
const CODE_HINT = 'Reading this somewhere else? Enter this code instead:';
const FOOTER = `The link and the code work once, for ${MAGIC_LINK_LIFETIME_MS / 60_000} minutes. Never share them. If you didn’t ask to sign in, you can ignore this email.`;

export function composeMagicLinkMail(publicUrl: string, link: MagicLink): MailMessage {
	// A fragment keeps the token out of proxy logs.
	const url =
		link.platform === 'web'
			? `${publicUrl}/sign-in#token=${link.token}`
			: `yestern://sign-in?token=${link.token}`;
	const subject = 'Sign in to Yestern';
	return {
		to: link.email,
		subject,
		text: [subject, LINK_HINT, url, CODE_HINT, link.verificationCode, FOOTER].join('\n\n'),
		html: `<!doctype html>
<html lang="en">
<body style="margin:0;padding:32px 16px;background:#f5f5f5;color:#171717;font:16px/1.5 system-ui,sans-serif">
<div style="max-width:420px;margin:0 auto;padding:32px;border-radius:24px;background:#fff">
<h1 style="margin:0 0 12px;font:400 32px/1.2 Georgia,serif">${subject}</h1>
<p style="margin:0 0 24px">${LINK_HINT}</p>
<a href="${escape(url)}" style="display:inline-block;padding:12px 32px;border-radius:24px;background:#171717;color:#fff;font-weight:600;text-decoration:none">Sign in</a>
<p style="margin:32px 0 4px">${CODE_HINT}</p>
<p style="margin:0 0 24px;font-size:28px;font-weight:600;letter-spacing:4px">${link.verificationCode}</p>
<p style="margin:0;color:#666;font-size:14px">${FOOTER}</p>
</div>
</body>
</html>`,
	};
}
