import MarkdownIt, { type Token } from 'markdown-it';
import cjkFriendly from 'markdown-it-cjk-friendly';
import mark from 'markdown-it-mark';

import { addCriticMarkupRule } from './rules/critic-markup';
import { addDashRule } from './rules/dashes';
import { addDefinitionListRule } from './rules/definition-lists';
import { addEmoticonRule } from './rules/emoticons';
import { addFootnoteRules } from './rules/footnotes';
import { addHashtagRule } from './rules/hashtags';
import { addLinkRules } from './rules/links';
import { addNestingLimit } from './rules/nesting-limit';
import { addPhotoRules } from './rules/photos';
import { addScriptRule } from './rules/scripts';
import { addTableRule } from './rules/tables';
import { addTaskListRule } from './rules/task-lists';

function createParser(): MarkdownIt {
	return (
		new MarkdownIt({ breaks: true, html: false, linkify: true, typographer: true })
			// `replacements` would rewrite "(c)" and "?????".
			.disable('replacements')
			.use(cjkFriendly)
			.use(mark)
			.use(addTableRule)
			.use(addDefinitionListRule)
			.use(addCriticMarkupRule)
			.use(addDashRule)
			.use(addEmoticonRule)
			.use(addFootnoteRules)
			.use(addHashtagRule)
			.use(addLinkRules)
			.use(addNestingLimit)
			.use(addPhotoRules)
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
