import { describe, expect, it } from 'vitest';

import { exportArchive, importFileTree, openTestLibrary } from '../../../test/support/import';
import { openTestJournal } from '../../../test/support/journal';
import { createSyncAccount } from '../../../test/support/sync-devices';
import { DEFAULT_TEMPLATES } from './default-templates';
import { templateFormSchema } from './template-form';
import { deleteTemplate, listTemplates, moveTemplate, saveTemplate } from './templates';

const [walk, moment, later] = DEFAULT_TEMPLATES;
const swim = { ...walk, id: '3f1d2c4b-0000-4000-8000-000000000001', title: 'Swim' };

/** Applies one change on each of two offline devices, and returns the list that both then show. */
async function mergeChanges(changeFirst, changeSecond) {
	const account = createSyncAccount();
	const [first, second] = [await account.openDevice(), await account.openDevice()];
	await changeFirst(first.journal);
	await changeSecond(second.journal);
	for (const device of [first, second, first]) await device.runSync();
	const templates = await listTemplates(first.journal);
	expect(await listTemplates(second.journal)).toEqual(templates);
	return templates;
}

describe('templates', () => {
	it('sync without doubling the defaults, and merge field by field', async () => {
		const templates = await mergeChanges(
			async (journal) => {
				await saveTemplate(journal, { ...walk, title: 'Stroll' });
				await saveTemplate(journal, swim);
			},
			(journal) => saveTemplate(journal, { ...walk, tags: ['dog'] }),
		);
		expect(templates).toEqual([
			{ ...walk, title: 'Stroll', tags: ['dog'] },
			moment,
			later,
			swim,
		]);
	});

	it('stay deleted when another device still lists or reorders the default', async () => {
		const deleteWalk = (journal) => deleteTemplate(journal, walk.id);
		expect(await mergeChanges(deleteWalk, listTemplates)).toEqual([moment, later]);
		expect(
			await mergeChanges(deleteWalk, (journal) => moveTemplate(journal, later.id, -1)),
		).toEqual([later, moment]);
	});

	it('keep an edit that the delete did not see', async () => {
		const edited = { ...walk, text: 'Walked the dog.' };
		const templates = await mergeChanges(
			(journal) => deleteTemplate(journal, walk.id),
			(journal) => saveTemplate(journal, edited),
		);
		expect(templates).toEqual([edited, moment, later]);
	});

	it('return last when a delete is undone, and do not move past either end', async () => {
		const journal = await openTestJournal();
		await deleteTemplate(journal, walk.id);
		await saveTemplate(journal, walk);
		await moveTemplate(journal, walk.id, 1);
		await moveTemplate(journal, moment.id, -1);
		expect(await listTemplates(journal)).toEqual([moment, later, walk]);
	});

	it('are restored from a backup with their order and deletions', async () => {
		const [source, target] = [await openTestLibrary(), await openTestLibrary()];
		await saveTemplate(source.journal, swim);
		await moveTemplate(source.journal, swim.id, -1);
		await deleteTemplate(source.journal, walk.id);
		await importFileTree(target, { 'backup.zip': (await exportArchive(source)).zip });
		expect(await listTemplates(target.journal)).toEqual([moment, swim, later]);
	});

	it('are limited to twenty', async () => {
		const journal = await openTestJournal();
		for (let count = 3; count < 20; count++)
			await saveTemplate(journal, { ...swim, id: journal.generateId() });
		await expect(saveTemplate(journal, swim)).rejects.toThrow('up to 20');
	});
});

describe('templateFormSchema', () => {
	it('normalizes tags as they are typed', () => {
		const { tags } = templateFormSchema.parse({ ...swim, tags: '#Sea #sea, Cold Water,' });
		expect(tags).toEqual(['sea', 'cold water']);
	});

	it.each([
		[{ title: ' ' }, 'Give it a title'],
		[{ text: 'a'.repeat(501) }, '500 characters'],
		[{ tags: 'a'.repeat(41) }, '1 to 40'],
		[{ tags: [...'abcdefghijk'].join() }, '10 tags'],
	])('names the cause of refusal %#', (values, expectedMessage) => {
		const { error } = templateFormSchema.safeParse({ ...swim, tags: '', ...values });
		expect(error.issues[0].message).toContain(expectedMessage);
	});
});
