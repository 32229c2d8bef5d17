import { z } from 'zod';

import type { RecordState } from '@/types/record';

const counterSchema = z.number().nonnegative();
const vectorSchema = z.record(z.string(), counterSchema);
const versionShape = { writerId: z.string(), counter: counterSchema };

/** Validates a state from outside the database. Keys that this version does not know are kept. */
export const recordStateSchema: z.ZodType<RecordState> = z.looseObject({
	kind: z.string(),
	vector: vectorSchema,
	deletedVector: vectorSchema,
	texts: z.array(z.looseObject({ ...versionShape, text: z.string() })),
	fields: z.record(z.string(), z.looseObject({ ...versionShape, value: z.unknown() })),
});
