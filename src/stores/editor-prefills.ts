/** The starting text of new drafts, by entry id. A URL would leak it into the browser's history. */
export const editorPrefills = new Map<string, string>();
