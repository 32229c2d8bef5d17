import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

import type { Transaction } from '@/db/database';
import { UserError } from '@/errors/user-error';
import type { RecordState } from '@/types/record';

import type { Journal } from '../journal';
import {
	advanceVector,
	backfillFields,
	createRecordState,
	setFields,
	toTombstone,
} from '../record/record-state';
import { getAuthor, loadRecords, writeRecords } from '../record/record-store';
import { listRecords } from '../record/record-type';
import { DEFAULT_TEMPLATES } from './default-templates';

export const TEMPLATE_KIND = 'template';
export const MAX_TEMPLATE_COUNT = 20;

const DEFAULT_AUTHOR = { writerId: 'default', time: 0 };
const TEMPLATE_TYPE = {
	kind: TEMPLATE_KIND,
	schema: z.object({
		title: z.string(),
		text: z.string(),
		tags: z.array(z.string()),
		includeActivity: z.boolean(),
		position: z.number(),
	}),
};

export interface QuickTemplate {
	readonly id: string;
	readonly title: string;
	readonly text: string;
	/** Tags that have passed `normalizeTag`. */
	readonly tags: readonly string[];
	readonly includeActivity: boolean;
}

/**
 * A default has no record until it is changed. Every device then starts from this same state, so a
 * delete on one device covers the unedited copy of any other.
 */
function createInitialState(templateId: string): RecordState {
	const state = createRecordState(TEMPLATE_KIND);
	const position = DEFAULT_TEMPLATES.findIndex(({ id }) => id === templateId);
	if (position === -1) return state;
	const values = { ...DEFAULT_TEMPLATES[position], id: undefined, position };
	return backfillFields(advanceVector(state, DEFAULT_AUTHOR), DEFAULT_AUTHOR, values);
}

async function listPositionedTemplates(journal: Journal) {
	const defaultIds = DEFAULT_TEMPLATES.map(({ id }) => id);
	// In this order, a default that is stored between the two reads is not listed twice.
	const storedTemplates = await listRecords(journal, TEMPLATE_TYPE);
	const defaultRecords = await loadRecords(journal, defaultIds);
	return DEFAULT_TEMPLATES.map((template, position) => ({ ...template, position }))
		.filter(({ id }) => !defaultRecords.has(id))
		.concat(storedTemplates)
		.sort((left, right) => left.position - right.position || (left.id < right.id ? -1 : 1));
}

async function writeTemplates(
	journal: Journal,
	transaction: Transaction,
	ids: readonly string[],
	update: (state: RecordState, index: number) => RecordState,
): Promise<void> {
	const records = await loadRecords(journal, ids);
	const changes = ids.map((id, index) => {
		const previous = records.get(id);
		return { id, previous, state: update(previous?.state ?? createInitialState(id), index) };
	});
	await writeRecords(journal, transaction, changes);
}

/** In the writer's order. */
export async function listTemplates(journal: Journal): Promise<QuickTemplate[]> {
	return (await listPositionedTemplates(journal)).map(({ position, ...template }) => template);
}

/** Changes the template with that id, or adds it last. */
export function saveTemplate(journal: Journal, { id, ...values }: QuickTemplate): Promise<void> {
	return journal.database.write(async (transaction) => {
		const templates = await listPositionedTemplates(journal);
		const existing = templates.find((template) => template.id === id);
		if (!existing && templates.length >= MAX_TEMPLATE_COUNT) {
			throw new UserError(
				`The watch holds up to ${MAX_TEMPLATE_COUNT} quick entries. Delete one to add another.`,
			);
		}
		// Unchanged fields keep their versions, so that another device's edit of them survives.
		const changedValues = existing
			? pickBy(values, (value, name) => !isEqual(value, existing[name]))
			: { ...values, position: (templates.at(-1)?.position ?? -1) + 1 };
		const author = getAuthor(journal);
		await writeTemplates(journal, transaction, [id], (state) =>
			setFields(advanceVector(state, author), author, changedValues),
		);
	});
}

/** A move is not a content edit, so it does not revive a template that another device deleted. */
export function moveTemplate(journal: Journal, templateId: string, offset: -1 | 1): Promise<void> {
	return journal.database.write(async (transaction) => {
		const ids = (await listPositionedTemplates(journal)).map(({ id }) => id);
		const index = ids.indexOf(templateId);
		if (index === -1 || !ids[index + offset]) return;
		ids.splice(index + offset, 0, ...ids.splice(index, 1));
		const author = getAuthor(journal);
		await writeTemplates(journal, transaction, ids, (state, position) =>
			setFields(state, author, { position }),
		);
	});
}

export function deleteTemplate(journal: Journal, templateId: string): Promise<void> {
	return journal.database.write((transaction) =>
		writeTemplates(journal, transaction, [templateId], toTombstone),
	);
}
