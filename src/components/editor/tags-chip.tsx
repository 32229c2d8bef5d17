import Hash from 'lucide-react-native/icons/hash';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { useEntryUpdater } from '@/hooks/use-entry';
import { setManualTags } from '@/services/entry/entry-updates';
import { MAX_TAG_LENGTH, parseTagList } from '@common/tags';

import { Button } from '../ui/button';
import { Chip, ChipGroup } from '../ui/chip';
import { LabelledGroup } from '../ui/row-group';
import { Sheet } from '../ui/sheet';
import { TextField } from '../ui/text-field';
import type { EditorPartProps } from './editor-part-props';
import { TagSuggestions } from './tag-suggestions';
import { useTextSummary } from './use-settled-text';

/** Shows the entry's tags, hashtags included, and opens the tag field. */
export function TagsChip({ entry, editor }: EditorPartProps) {
	const applyUpdates = useEntryUpdater();
	const { hashtags } = useTextSummary(editor.autosaver);
	const [isOpen, setIsOpen] = useState(false);
	const [input, setInput] = useState('');
	const typedTags = parseTagList(input);
	const tags = [...new Set([...entry.manualTags, ...hashtags])];

	const attachTags = async (newTags: readonly string[] | null) => {
		if (!newTags?.length) return;
		setInput('');
		if (!(await applyUpdates([entry.id], setManualTags(newTags, true)))) setInput(input);
	};
	const attachTypedTags = () => void attachTags(typedTags);
	const closeSheet = () => {
		attachTypedTags();
		setIsOpen(false);
	};

	return (
		<>
			<Chip
				icon={Hash}
				label={tags.join(', ') || 'Tags'}
				aria-label={tags.length > 0 ? `Tags: ${tags.join(', ')}` : 'Tags'}
				onPress={() => setIsOpen(true)}
			/>
			<Sheet title="Tags" isOpen={isOpen} onClose={closeSheet}>
				<TextField
					label="Add a tag"
					placeholder="Add a tag"
					isLabelHidden
					icon={Hash}
					autoFocus
					autoCapitalize="none"
					autoComplete="off"
					autoCorrect={false}
					blurOnSubmit={false}
					enterKeyHint="done"
					value={input}
					onChangeText={setInput}
					onSubmitEditing={attachTypedTags}
					errorMessage={
						typedTags ? undefined : `A tag has 1 to ${MAX_TAG_LENGTH} characters.`
					}
					trailing={
						Boolean(typedTags?.length) && (
							<Button
								isCompact
								variant="ghost"
								label="Add"
								onPress={attachTypedTags}
							/>
						)
					}
				/>
				{tags.length > 0 && (
					<LabelledGroup
						label="On this entry"
						footnote={
							hashtags.length > 0
								? 'To remove a #hashtag, delete it from the text.'
								: undefined
						}
					>
						<ChipGroup>
							{tags.map((tag) =>
								hashtags.includes(tag) ? (
									<Chip key={tag} icon={Hash} label={tag} />
								) : (
									<Chip
										key={tag}
										isSelected
										label={tag}
										aria-label={`Remove tag ${tag}`}
										trailingIcon={X}
										onPress={() =>
											void applyUpdates(
												[entry.id],
												setManualTags([tag], false),
											)
										}
									/>
								),
							)}
						</ChipGroup>
					</LabelledGroup>
				)}
				<TagSuggestions
					searchText={typedTags?.at(-1) ?? ''}
					excludedTags={tags}
					onSelect={(tag) => void attachTags([...(typedTags ?? []).slice(0, -1), tag])}
				/>
			</Sheet>
		</>
	);
}
