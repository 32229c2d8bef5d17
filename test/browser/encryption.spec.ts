import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { type AddressInfo, connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { promisify } from 'node:util';

import { noop } from 'es-toolkit/function';

import {
	expect,
	getButton,
	getEditorField,
	getEntryRows,
	openTab,
	test,
	writeEntry,
} from '../support/browser';
import { choosePhotos, getEditorPhotos } from '../support/photo-actions';
import { createTestImage } from '../support/photos';
import {
	confirmNewCode,
	signIn,
	submitCredentials,
	submitRecoveryCode,
	waitUntilSynced,
} from '../support/sign-in';

/** The last two are in every JPEG that the app renders, and in every record's state. */
const MARKERS = ['quokkatext', 'quokkatag', 'Montréal', 'JFIF\0', 'deletedVector'];

/** Forwards TCP to `targetUrl` and keeps what clients send. Playwright does not see multipart bodies. */
async function startRecordingProxy(targetUrl: string) {
	const { hostname, port } = new URL(targetUrl);
	const connections: Buffer[][] = [];
	const proxy = createServer((socket) => {
		const chunks: Buffer[] = [];
		connections.push(chunks);
		socket.on('data', (chunk: Buffer) => chunks.push(chunk));
		pipeline(socket, connect(Number(port), hostname), socket, noop);
	}).unref();
	await new Promise<void>((resolve) => proxy.listen(0, hostname, resolve));
	return {
		url: `http://${hostname}:${(proxy.address() as AddressInfo).port}`,
		getSentBytes: () => Buffer.concat(connections.flat()),
	};
}

/** pg_dump writes bytea as hex. */
function findMarkers(bytes: Buffer | string): string[] {
	return MARKERS.filter(
		(marker) => bytes.includes(marker) || bytes.includes(Buffer.from(marker).toString('hex')),
	);
}

async function dumpDatabase({ database }): Promise<string> {
	return (await promisify(execFile)('pg_dump', [database.url])).stdout;
}

// A server of its own, so that no other test's plaintext is in the dump.
test.use({ serverVariables: { MAIL_FROM: 'encryption@example.com' } });
test.describe.configure({ mode: 'default' });

test('the server sees no text, tag, place or photo, and a second device reads them', async ({
	page,
	server,
	openDevice,
}) => {
	const account = await server.createAccount();
	const proxy = await startRecordingProxy(server.url);
	await page.goto(proxy.url);
	await submitCredentials(page, account);
	await getButton(page, 'Turn on encryption').click();
	const [download] = await Promise.all([
		page.waitForEvent('download'),
		getButton(page, 'Save').click(),
	]);
	const recoveryCode = await confirmNewCode(page);
	expect(await readFile(await download.path(), 'utf8')).toContain(recoveryCode);

	await getButton(page, 'New entry').click();
	await getEditorField(page).fill('A quokkatext evening #quokkatag');
	await getButton(page, 'Add context').click();
	await getButton(page, 'Place').click();
	await page.getByRole('textbox', { name: 'Place name' }).fill('montre');
	await getButton(page, 'Montréal, Canada').click();
	await choosePhotos(page, 'Add photo', { 'photo.jpg': await createTestImage() });
	await expect(getEditorPhotos(page)).toHaveCount(1);
	await getButton(page, 'Close editor').click();

	const secondPage = await openDevice();
	await secondPage.goto('/');
	await getButton(secondPage, 'Change server').click();
	await secondPage.getByLabel('Server address').fill(`${proxy.url}/`);
	await submitCredentials(secondPage, account);
	await submitRecoveryCode(secondPage, recoveryCode.slice(1));
	await expect(secondPage.getByRole('alert')).toContainText('This has 31');
	await submitRecoveryCode(secondPage, recoveryCode.toLowerCase().replaceAll(' ', ''));
	await expect(getEntryRows(secondPage).locator('img')).toHaveJSProperty('naturalWidth', 120);
	await openTab(secondPage, 'Search');
	await secondPage.getByLabel('Search entries').fill('quokkatext quokkatag montreal');
	await expect(getEntryRows(secondPage)).toHaveText([/quokkatext.*Montréal/]);
	await expect(secondPage.getByTestId('search-match').first()).toBeVisible();

	await expect.poll(async () => (await server.pool.query('SELECT FROM photos')).rowCount).toBe(2);
	const photoFiles = await Promise.all(
		(await server.listPhotoFiles()).map((path) => readFile(path)),
	);
	const sentBytes = proxy.getSentBytes();
	const dump = await dumpDatabase(server);
	expect([
		sentBytes.includes('POST /photos?'),
		sentBytes.includes('POST /sync'),
		dump.includes(account.email),
	]).toEqual([true, true, true]);
	for (const bytes of [sentBytes, dump, server.getLog(), ...photoFiles]) {
		expect(findMarkers(bytes)).toEqual([]);
		expect(bytes.includes(recoveryCode)).toBe(false);
	}
});

test('turning encryption on later removes the plaintext and waits for an offline device', async ({
	page,
	server,
	openDevice,
}) => {
	const account = await server.createAccount();
	const secondPage = await openDevice();
	await page.addInitScript(() =>
		addEventListener('beforeprint', () => console.log(document.body.innerText)),
	);
	await Promise.all([signIn(page, account), signIn(secondPage, account)]);
	await writeEntry(page, 'An early quokkatext');
	await expect(getEntryRows(secondPage)).toHaveCount(1);
	expect(findMarkers(await dumpDatabase(server))).toContain('quokkatext');
	await secondPage.context().setOffline(true);
	await writeEntry(secondPage, 'An offline quokkatext');

	await getButton(page, 'Settings').click();
	await getButton(page, 'Encryption').click();
	await getButton(page, 'Turn on encryption').click();
	const printing = page.waitForEvent('console', (message) =>
		message.text().includes('recovery code'),
	);
	await getButton(page, 'Print').click();
	const printedText = (await printing).text();
	const oldCode = await confirmNewCode(page);
	expect(printedText).toContain(oldCode);
	await getButton(page, 'Replace the code').click();
	const newCode = await confirmNewCode(page);
	await expect(page.getByTestId('sync-status')).toContainText('All entries are synced');

	await secondPage.context().setOffline(false);
	await getButton(secondPage, 'Sync is waiting').click();
	await submitRecoveryCode(secondPage, oldCode);
	await expect(secondPage.getByRole('alert')).toContainText('use the new one');
	await submitRecoveryCode(secondPage, newCode);
	await getButton(secondPage, 'New entry').waitFor();
	await secondPage.reload();
	await waitUntilSynced(secondPage);
	await page.goto('/');
	await expect(getEntryRows(page)).toHaveText([/offline/, /early/]);
	expect(findMarkers(await dumpDatabase(server))).toEqual([]);
});
