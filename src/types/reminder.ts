import { z } from 'zod';

const MAX_PROMPT_LENGTH = 500;

/** The rules of the reminder form, of stored reminders and of those in a backup. */
export const reminderSchema = z.object({
	id: z.string().min(1),
	/** `HH:mm` on the device's clock, in whichever time zone it is. */
	time: z.iso.time({ precision: -1, error: 'Choose a time.' }),
	/** 0 is Sunday. */
	weekdays: z
		.array(z.int().min(0).max(6))
		.min(1, 'Choose at least one day.')
		.overwrite((weekdays) => [...new Set(weekdays)].sort()),
	prompt: z
		.string()
		.trim()
		.max(MAX_PROMPT_LENGTH, `A prompt can have up to ${MAX_PROMPT_LENGTH} characters.`),
	enabled: z.boolean(),
});

export type Reminder = z.infer<typeof reminderSchema>;
