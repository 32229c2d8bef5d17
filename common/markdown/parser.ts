import MarkdownIt, { type Token } from 'markdown-it';
import cjkFriendly from 'markdown-it-cjk-friendly';
import definitionList from 'markdown-it-deflist';
import mark from 'markdown-it-mark';
import multiMarkdownTable from 'markdown-it-multimd-table';

import { addFootnoteRules } from './rules/footnotes';
import { addHashtagRule } from './rules/hashtags';
import { addLinkRules } from './rules/links';
import { addNestingLimit } from './rules/nesting-limit';
import { addPhotoRule } from './rules/photos';
import { addScriptRule } from './rules/scripts';
import { addTaskListRule } from './rules/task-lists';

function createParser(): MarkdownIt {
	return (
		new MarkdownIt({ breaks: true, html: false, linkify: true, typographer: true })
			// `replacements` would rewrite "(c)" and "?????"; only smart quotes are kept.
			.disable('replacements')
			.use(cjkFriendly)
			.use(definitionList)
			.use(mark)
			.use(multiMarkdownTable, { autolabel: false })
			.use(addFootnoteRules)
			.use(addHashtagRule)
			.use(addLinkRules)
			.use(addNestingLimit)
			.use(addPhotoRule)
			.use(addScriptRule)
			.use(addTaskListRule)
	);
}

let sharedParser: MarkdownIt | undefined;

/** Returns the one parser. It is built on first use, which keeps it out of app launch. */
export function getParser(): MarkdownIt {
	sharedParser ??= createParser();
	return sharedParser;
}

/** Parses entry text into the token stream that every output format is derived from. */
export function parseMarkdown(text: string): Token[] {
	return getParser().parse(text, {});
}
