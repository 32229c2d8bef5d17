import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { expect, it } from 'vitest';

import { removeCode } from '@/services/import/readers/escapes';
import { listReferencedPhotoIds } from '@common/markdown/photo-references';

import { createZip, importFileTree, importIntoEmptyJournal } from '../support/import';
import { resolveSharedPath } from './shared-directory';

/** Zips a sample as macOS does, with an enclosing directory and resource forks. */
function zipSample(name) {
	const directory = resolveSharedPath('samples', name);
	const files = readdirSync(directory, { recursive: true })
		.filter((file) => statSync(path.join(directory, file)).isFile())
		.flatMap((file) => [
			[`Export/${file}`, readFileSync(path.join(directory, file))],
			[`__MACOSX/Export/${file}`, '\0\x05\x16\x07'],
		]);
	return createZip(Object.fromEntries(files));
}

it.each([
	{
		name: 'dayone-json/marcdonald',
		kind: 'day-one',
		addedCount: 6,
		photoCount: 3,
		warningCount: 3,
	},
	{
		name: 'dayone-json/kulapard',
		kind: 'day-one',
		addedCount: 1,
		photoCount: 0,
		warningCount: 4,
	},
	{ name: 'dayone-json/bsingr', kind: 'day-one', addedCount: 4, photoCount: 0, warningCount: 1 },
	{
		name: 'dayone-classic/jpoehls',
		kind: 'day-one-classic',
		addedCount: 2,
		photoCount: 1,
		warningCount: 0,
	},
	{
		name: 'dayone-classic/nathangrigg',
		kind: 'day-one-classic',
		addedCount: 4,
		photoCount: 0,
		warningCount: 2,
	},
	{ name: 'journey/bisraelsen', kind: 'journey', addedCount: 7, photoCount: 1, warningCount: 0 },
	{ name: 'journey/andi0b', kind: 'journey', addedCount: 2, photoCount: 1, warningCount: 0 },
	{ name: 'jrnl/sloria', kind: 'jrnl', addedCount: 5, photoCount: 0, warningCount: 0 },
	{ name: 'jrnl/mini-diary', kind: 'jrnl', addedCount: 2, photoCount: 0, warningCount: 0 },
])('imports $name', async ({ name, kind, addedCount, photoCount, warningCount }) => {
	const files = { 'export.zip': await zipSample(name) };
	const { library, entries, warnings, ...report } = await importIntoEmptyJournal(files);
	expect(report).toMatchObject({
		addedCount,
		photoCount,
		preview: { kinds: [kind], entryCount: addedCount, photoCount },
	});
	expect(warnings).toHaveLength(warningCount);
	for (const { text, photos } of entries) {
		expect(removeCode(text)).not.toMatch(/\\|<\/?\w|dayone-moment|\u200b/);
		expect(photos.map(({ id }) => id)).toEqual(
			expect.arrayContaining(listReferencedPhotoIds(text)),
		);
	}
	expect((await importFileTree(library, files)).addedCount).toBe(0);
});
