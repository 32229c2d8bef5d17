/**
 * Returns part of `plainText` as one line, without half a surrogate pair at either end. A line that
 * ends without punctuation, such as a heading or a list item, is set off from the next by a dot.
 */
export function cutExcerpt(plainText: string, start: number, length: number): string {
	return plainText
		.slice(start, start + length)
		.replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, '')
		.trim()
		.replace(/([^\s.,:;!?…”。、！？])\n/g, '$1 · ')
		.replace(/\s{2,}|[\n\t]/g, ' ');
}
