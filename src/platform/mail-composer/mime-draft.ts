import { toBase64 } from '@exodus/bytes/base64.js';
import { chunk } from 'es-toolkit/array/chunk';

import type { OutputAddress } from '../output-files/types';
import type { MailMessage } from './types';

const CRLF = '\r\n';
/** At 4 bytes each, this keeps an encoded word's line within the 76 characters of RFC 2047. */
const CHARACTERS_PER_WORD = 9;

function encodeText(text: string): Uint8Array {
	return new TextEncoder().encode(text.replace(/\r?\n/g, CRLF));
}

function encodeHeaderValue(value: string): string {
	return chunk([...value], CHARACTERS_PER_WORD)
		.map((characters) => `=?UTF-8?B?${toBase64(encodeText(characters.join('')))}?=`)
		.join(`${CRLF} `);
}

function formatPart(headers: readonly string[], content: Uint8Array): string {
	const body = toBase64(content).replace(/.{76}/g, `$&${CRLF}`);
	return [...headers, 'Content-Transfer-Encoding: base64', '', body].join(CRLF);
}

/** The boundary cannot occur in a part, because base64 has no hyphen. */
function formatMultipart(subtype: string, parts: readonly string[]): string {
	const boundary = `yestern-${subtype}`;
	return [
		`Content-Type: multipart/${subtype}; boundary="${boundary}"`,
		'',
		...parts.flatMap((part) => [`--${boundary}`, part]),
		`--${boundary}--`,
	].join(CRLF);
}

/** Formats an `.eml` file with no sender or recipient, whose attachments are its inline images. */
export async function formatMimeDraft(
	{ subject, text, html, attachments }: MailMessage,
	readAttachment: (address: OutputAddress) => Promise<Uint8Array>,
): Promise<string> {
	let body = formatPart(['Content-Type: text/plain; charset=utf-8'], encodeText(text));
	if (html !== undefined) {
		const parts = [formatPart(['Content-Type: text/html; charset=utf-8'], encodeText(html))];
		for (const address of attachments) {
			const headers = [
				`Content-Type: ${address.mimeType}`,
				`Content-ID: <${address.fileName}>`,
				`Content-Disposition: inline; filename="${address.fileName}"`,
			];
			parts.push(formatPart(headers, await readAttachment(address)));
		}
		body = formatMultipart('alternative', [body, formatMultipart('related', parts)]);
	}
	return [
		`Subject: ${encodeHeaderValue(subject)}`,
		'X-Unsent: 1',
		'MIME-Version: 1.0',
		body,
		'',
	].join(CRLF);
}

export function formatMailtoUrl({ subject, text }: MailMessage): string {
	const query = new URLSearchParams({ subject, body: text.replace(/\r?\n/g, CRLF) });
	// Mail apps read "+" literally.
	return `mailto:?${String(query).replaceAll('+', '%20')}`;
}
