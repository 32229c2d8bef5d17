import { runSystemDialog } from '../system-dialog';
import type { Printer } from './types';

function waitForEvent(target: EventTarget, type: string): Promise<unknown> {
	return new Promise((resolve) => target.addEventListener(type, resolve, { once: true }));
}

/** Not every browser sends `afterprint`. The dialog is modal, so input also means that it has closed. */
function runPrintDialog(frameWindow: Window, signal?: AbortSignal): Promise<unknown> {
	const listeners = new AbortController();
	return new Promise((resolve) => {
		const options = { capture: true, signal: listeners.signal };
		frameWindow.addEventListener('afterprint', resolve, options);
		window.addEventListener('pointerdown', resolve, options);
		window.addEventListener('keydown', resolve, options);
		signal?.addEventListener('abort', resolve, options);
		frameWindow.print();
	}).finally(() => listeners.abort());
}

/** expo-print would print the app's own page, so the document gets a frame of its own. */
async function printInFrame(html: Blob, baseName: string, signal?: AbortSignal): Promise<void> {
	const frame = document.createElement('iframe');
	frame.inert = true;
	// A frame that is not laid out loads no fonts.
	frame.style.cssText = 'position: fixed; top: 0; right: 100%; width: 800px; border: 0';
	frame.src = URL.createObjectURL(html);
	const appTitle = document.title;
	try {
		await waitForEvent(document.body.appendChild(frame), 'load');
		const frameWindow = frame.contentWindow;
		if (!frameWindow) throw new Error('The print frame has no contentWindow');
		await Promise.all([...frameWindow.document.fonts].map((face) => face.load()));
		// "Save as PDF" suggests the tab's title as the file name.
		document.title = baseName;
		if (!signal?.aborted) await runPrintDialog(frameWindow, signal);
	} finally {
		document.title = appTitle;
		URL.revokeObjectURL(frame.src);
		frame.remove();
	}
}

export const printer: Printer = {
	maxHtmlBytes: 96 * 2 ** 20,
	pageStyle: { hasPageNumbers: true, hasPageMargins: true },
	async prepareDocument({ html, baseName }) {
		// The browser pages blobs out to disk, so the parts of a long export do not stay in memory.
		const blob = new Blob([html], { type: 'text/html' });
		return {
			pdfFile: null,
			openPrintDialog: (signal) =>
				runSystemDialog(() => printInFrame(blob, baseName, signal)),
		};
	},
};
