import { randomBytes } from 'node:crypto';

import { simpleParser } from 'mailparser';
import { expect, test } from 'vitest';

import { formatMailtoUrl, formatMimeDraft } from './mime-draft';

test('a mail parser reads back the subject, both bodies and the inline photo', async () => {
	const photoBytes = randomBytes(500);
	const message = {
		subject: 'Journal, 2025年11月20日 – مرحبا 👨‍👩‍👧',
		text: 'First\n--yestern-alternative--\n今日は晴れ',
		html: '<p>今日は晴れ</p><img src="cid:photo-1.jpg">',
		attachments: [{ directoryName: 'job', fileName: 'photo-1.jpg', mimeType: 'image/jpeg' }],
	};
	const draft = await formatMimeDraft(message, async () => photoBytes);
	expect(Math.max(...draft.split('\r\n').map((line) => line.length))).toBeLessThanOrEqual(76);
	expect(await simpleParser(draft, { keepCidLinks: true })).toMatchObject({
		...message,
		attachments: [{ cid: 'photo-1.jpg', contentType: 'image/jpeg', content: photoBytes }],
	});
});

test('text cannot add a header to a draft or a mailto address', async () => {
	const text = 'C++ &bcc=a@example.org\nBcc: a@example.org';
	const message = { subject: text, text, attachments: [] };
	expect(
		(await simpleParser(await formatMimeDraft(message, async () => new Uint8Array()))).bcc,
	).toBeUndefined();
	expect(formatMailtoUrl({ ...message, subject: 'A day' })).toBe(
		'mailto:?subject=A%20day&body=C%2B%2B%20%26bcc%3Da%40example.org%0D%0ABcc%3A%20a%40example.org',
	);
});
