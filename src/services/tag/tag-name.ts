import { UserError } from '@/errors/user-error';
import { MAX_TAG_LENGTH, parseTagList } from '@common/tags';

/** Returns the stored form of a typed name, or throws a `UserError` that says what is wrong. */
export function parseTagName(input: string): string {
	const tags = parseTagList(input);
	if (!tags) throw new UserError(`A tag has 1 to ${MAX_TAG_LENGTH} visible characters.`);
	if (tags.length > 1) throw new UserError('Type one name: a comma or a # starts another tag.');
	if (!tags[0]) throw new UserError('Type a name for the tag.');
	return tags[0];
}
