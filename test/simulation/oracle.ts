import type { Entry } from '@/types/entry';

export function splitWords(...texts: readonly string[]): string[] {
	return [...new Set(texts.join(' ').match(/<\d+>/g))];
}

function listContent({ texts, photos }: Entry): string[] {
	return [...splitWords(...texts), ...photos.map(({ id }) => id)];
}

/**
 * Predicts the final journal from what the writer did and saw, without reading any version or
 * counter. Every word, photo id and tag is unique.
 */
export class Oracle {
	private itemCount = 0;
	private readonly writtenContent = new Map<string, string[]>();
	private readonly expectedContent = new Set<string>();
	private readonly tags = new Map<string, { entryId: string; isAttached: boolean }>();
	private readonly expectedDeletedIds = new Set<string>();
	private readonly onceDeletedIds = new Set<string>();
	/** Restored or resolved: an edit that adds no word, so a delete cannot be shown to have seen it. */
	private readonly rewrittenIds = new Set<string>();

	addContent(entryId: string, item = `<${this.itemCount++}>`): string {
		this.writtenContent.set(entryId, [...(this.writtenContent.get(entryId) ?? []), item]);
		this.expectedContent.add(item);
		this.expectedDeletedIds.delete(entryId);
		return item;
	}

	removeContent(items: readonly string[]): void {
		for (const item of items) this.expectedContent.delete(item);
	}

	createTag(): string {
		return `tag${this.itemCount++}`;
	}

	setTag(entryId: string, isAttached: boolean, tag = this.createTag()): string {
		this.tags.set(tag, { entryId, isAttached });
		return tag;
	}

	recordDelete(entry: Entry): void {
		const visibleContent = listContent(entry);
		this.removeContent(visibleContent);
		this.onceDeletedIds.add(entry.id);
		const hasSeenAll = this.writtenContent
			.get(entry.id)
			?.every((item) => visibleContent.includes(item));
		if (hasSeenAll && !this.rewrittenIds.has(entry.id)) this.expectedDeletedIds.add(entry.id);
	}

	/** The writer has chosen to keep `words`. */
	recordRewrite(entryId: string, words: readonly string[]): void {
		for (const word of words) this.expectedContent.add(word);
		this.rewrittenIds.add(entryId);
		this.expectedDeletedIds.delete(entryId);
	}

	findViolations(entries: readonly Entry[]): string[] {
		const listedEntries = entries.filter(({ deleted }) => !deleted);
		const content = new Set(listedEntries.flatMap(listContent));
		const tags = new Set(listedEntries.flatMap(({ manualTags }) => manualTags));
		return [
			...[...this.expectedContent]
				.filter((item) => !content.has(item))
				.map((item) => `lost ${item.startsWith('<') ? 'text' : 'photo'} ${item}`),
			// A purge drops the fields, so the tags of a revived entry are not predictable.
			...[...this.tags]
				.filter(
					([tag, { entryId, isAttached }]) =>
						!this.onceDeletedIds.has(entryId) && tags.has(tag) !== isAttached,
				)
				.map(([tag]) => `wrong state of ${tag}`),
			...listedEntries
				.filter(({ id }) => this.expectedDeletedIds.has(id))
				.map(({ id }) => `deleted entry returned ${id}`),
			...listedEntries
				.filter(({ createdAt, texts }) => createdAt === 0 || texts.length === 0)
				.map(({ id }) => `entry without date or text ${id}`),
		];
	}

	/** The words of entries that are no longer among `entries`. */
	listPurgedWords(entries: readonly Entry[]): string[] {
		const purged = [...this.writtenContent].filter(([entryId]) =>
			entries.every(({ id }) => id !== entryId),
		);
		return splitWords(...purged.flatMap(([, items]) => items));
	}
}
