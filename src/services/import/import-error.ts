import { UserError } from '@/errors/user-error';

/** A file or entry that cannot be imported. */
export class ImportError extends UserError {
	override name = 'ImportError';
}

/** Refuses the whole source, where an `ImportError` skips one item. */
export class SourceRefusedError extends UserError {
	override name = 'SourceRefusedError';
}
