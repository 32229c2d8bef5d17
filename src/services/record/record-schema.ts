import { z } from 'zod';

import type { PackedState, RecordState } from '@/types/record';

const counterSchema = z.number().nonnegative();
const vectorSchema = z.record(z.string(), counterSchema);
const versionShape = { writerId: z.string(), counter: counterSchema };
const stateShape = {
	kind: z.string(),
	vector: vectorSchema,
	deletedVector: vectorSchema,
	texts: z.array(z.looseObject({ ...versionShape, text: z.string() })),
	fields: z.record(z.string(), z.looseObject({ ...versionShape, value: z.unknown() })),
};

/** Validates a state from outside the database. Keys that this version does not know are kept. */
export const recordStateSchema: z.ZodType<RecordState> = z.looseObject(stateShape);

export const packedStateSchema: z.ZodType<PackedState, PackedState> = z.object({
	...stateShape,
	fieldGroups: z
		.array(z.object({ ...versionShape, values: z.record(z.string(), z.unknown()) }))
		.optional(),
});
