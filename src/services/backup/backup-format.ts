// The backup format, for both the writer and the reader. docs/formats.md describes it.
import { z } from 'zod';

import { entryRevisions } from '@/db/schema/entries';
import { reminderSchema } from '@/types/reminder';
import { uuidSchema } from '@common/api/primitives';

import { recordStateSchema } from '../record/record-schema';
import { isDraft } from '../record/record-state';

export const BACKUP_FORMAT = 'yestern-backup';
export const BACKUP_VERSION = 1;
export const MANIFEST_PATH = 'backup.json';
export const PHOTO_DIRECTORY = 'photos';

/** Every JSON file of every version begins with these keys. */
export const backupHeaderSchema = z.object({
	format: z.literal(BACKUP_FORMAT),
	version: z.int().positive(),
});

export const manifestSchema = backupHeaderSchema.extend({
	createdAt: z.iso.datetime(),
	entryCount: z.int(),
	photoCount: z.int(),
	recordFiles: z.array(z.string()),
	missingPhotos: z.array(
		z.object({ photoId: z.string(), entryId: z.string(), entryDay: z.string() }),
	),
	reminders: z.array(reminderSchema),
});

/** Records are validated one by one, so that a damaged one stops no other. */
export const recordFileSchema = backupHeaderSchema.extend({ records: z.array(z.unknown()) });

const revisionSchema = z.object({
	replacedAt: z.int(),
	reason: z.enum(entryRevisions.reason.enumValues),
	text: z.string(),
});

export const backupRecordSchema = z.object({
	id: uuidSchema,
	/** A plain copy of an entry, for other programs. A restore ignores it. */
	entry: z.unknown().optional(),
	state: recordStateSchema.refine((state) => !isDraft(state)),
	/** Oldest first. */
	history: z.array(revisionSchema).optional(),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type BackupRecord = z.infer<typeof backupRecordSchema>;
