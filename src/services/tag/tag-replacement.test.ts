import { beforeEach, expect, it } from 'vitest';

import { addTestEntry, openTestJournal } from '../../../test/support/journal';
import { openNodeConnection } from '../../../test/support/node-sqlite';
import { setEntryFlag } from '../entry/entry-flags';
import { loadEntries, updateEntries } from '../entry/entry-store';
import { moveToTrash, replaceEntryText } from '../entry/entry-updates';
import { listTags } from './tag-list';
import { parseTagName } from './tag-name';
import { replaceTag, undoTagReplacement } from './tag-replacement';

const PROTECTED_TEXT = '`#trip` https://example.org/#trip #trips';
let connection;
let journal;
let ids;

const readContents = async () =>
	(await loadEntries(journal, ids)).map(({ texts, manualTags }) => [
		...texts.toSorted(),
		...manualTags,
	]);

beforeEach(async () => {
	connection = openNodeConnection();
	journal = await openTestJournal({ connection });
	ids = [
		await addTestEntry(journal, `A #Trip ${PROTECTED_TEXT}`),
		await addTestEntry(journal, 'Manual', { tags: ['trip'] }),
		await addTestEntry(journal, 'Both', { tags: ['trip', 'travel'] }),
		await addTestEntry(journal, PROTECTED_TEXT),
	];
});

it.each([
	['travel', [[`A #travel ${PROTECTED_TEXT}`], ['Manual', 'travel'], ['Both', 'travel']]],
	[
		'road trip',
		[
			[`A Trip ${PROTECTED_TEXT}`, 'road trip'],
			['Manual', 'road trip'],
			['Both', 'road trip', 'travel'],
		],
	],
	[null, [[`A Trip ${PROTECTED_TEXT}`], ['Manual'], ['Both', 'travel']]],
])('replaces a tag with %j and undoes that exactly', async (newTag, expected) => {
	const [initialContents, initialTags] = [await readContents(), await listTags(journal)];
	const replacement = await replaceTag(journal, 'trip', newTag);
	expect(replacement.size).toBe(3);
	expect(await readContents()).toEqual([...expected, [PROTECTED_TEXT]]);
	expect((await listTags(journal)).map(({ tag }) => tag)).not.toContain('trip');
	expect(await undoTagReplacement(journal, replacement)).toBe(0);
	expect([await readContents(), await listTags(journal)]).toEqual([initialContents, initialTags]);
});

it('renames in both sides of a conflict and keeps both', async () => {
	await updateEntries(journal, [ids[0]], replaceEntryText('Other #trip', []));
	await replaceTag(journal, 'trip', 'tour');
	expect((await readContents())[0]).toEqual([`A #tour ${PROTECTED_TEXT}`, 'Other #tour']);
});

it('does not undo over a later edit or delete', async () => {
	const replacement = await replaceTag(journal, 'trip', 'tour');
	await updateEntries(
		journal,
		[ids[0]],
		replaceEntryText('Later', [`A #tour ${PROTECTED_TEXT}`]),
	);
	await updateEntries(journal, [ids[1]], moveToTrash);
	expect(await undoTagReplacement(journal, replacement)).toBe(2);
	expect((await readContents()).slice(0, 3)).toEqual([
		['Later'],
		['Manual', 'tour'],
		['Both', 'travel', 'trip'],
	]);
});

it.each([
	['rename', () => replaceTag(journal, 'trip', 'tour')],
	['tagging', () => setEntryFlag(journal, ids, 'tag:tour', true)],
])('changes nothing if a %s fails at its third entry', async (_name, runChange) => {
	const [initialContents, initialTags] = [await readContents(), await listTags(journal)];
	connection.sqlite.exec(`
		create trigger fail_write after update on record_states
		when (select count(*) from record_states where state like '%tour%') = 3
		begin select raise(abort, 'disk full'); end`);
	await expect(runChange()).rejects.toThrow('disk full');
	expect([await readContents(), await listTags(journal)]).toEqual([initialContents, initialTags]);
});

it('changes nothing if the new name would make an entry too long', async () => {
	ids.push(await addTestEntry(journal, '#trip '.padEnd(100_000, 'a')));
	const initialContents = await readContents();
	await expect(replaceTag(journal, 'trip', 'journey')).rejects.toThrow('too long');
	expect(await readContents()).toEqual(initialContents);
});

it('reports only the entries that a bulk change altered', async () => {
	expect(await setEntryFlag(journal, ids.slice(1, 3), 'tag:travel', true)).toEqual([ids[1]]);
});

it.each([
	['', 'Type a name'],
	[' # ', 'Type a name'],
	['a'.repeat(41), '1 to 40'],
	['\u200b', '1 to 40'],
	['one, two', 'one name'],
])('refuses the name %j', (input, expectedMessage) => {
	expect(() => parseTagName(input)).toThrow(expectedMessage);
});
