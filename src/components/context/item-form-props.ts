import type { RecordUpdate } from '@/services/record/record-store';
import type { Entry } from '@/types/entry';

export interface ItemFormProps {
	readonly entry: Entry;
	/** Stores the change and closes the sheet. */
	readonly onSave: (update: RecordUpdate) => void;
}
