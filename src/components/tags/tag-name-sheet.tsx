import Hash from 'lucide-react-native/icons/hash';
import { useRef, useState } from 'react';

import { describeError } from '@/errors/user-error';
import { useTags } from '@/hooks/use-tags';
import { parseTagName } from '@/services/tag/tag-name';

import { Button } from '../ui/button';
import { Chip, ChipGroup } from '../ui/chip';
import { LabelledGroup } from '../ui/row-group';
import { Sheet } from '../ui/sheet';
import { TextField } from '../ui/text-field';

const MAX_SUGGESTION_COUNT = 8;

interface TagNameSheetProps {
	readonly title: string;
	readonly description: string;
	readonly submitLabel: string;
	readonly suggestionLabel: string;
	/** Fills the field, and is not suggested. */
	readonly currentTag?: string;
	/** Receives a normalized tag after the sheet has closed, so it may open another. */
	readonly onSubmit: (tag: string) => void;
	readonly onClosed: () => void;
}

/** Asks for a new or an existing tag. It opens when it mounts; unmount it in `onClosed`. */
export function TagNameSheet({
	submitLabel,
	suggestionLabel,
	currentTag = '',
	onSubmit,
	onClosed,
	...props
}: TagNameSheetProps) {
	const [isOpen, setIsOpen] = useState(true);
	const [input, setInput] = useState(currentTag);
	const [errorMessage, setErrorMessage] = useState<string>();
	const submittedTag = useRef<string>(null);
	const { data = [] } = useTags(input === currentTag ? '' : input, MAX_SUGGESTION_COUNT);
	const suggestions = data.filter(({ tag }) => tag !== currentTag);

	const submitTag = (tag: string) => {
		submittedTag.current = tag;
		setIsOpen(false);
	};
	const submitInput = () => {
		try {
			submitTag(parseTagName(input));
		} catch (error) {
			setErrorMessage(describeError(error));
		}
	};
	const finishClosing = () => {
		onClosed();
		if (submittedTag.current !== null) onSubmit(submittedTag.current);
	};
	return (
		<Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} onClosed={finishClosing} {...props}>
			<TextField
				label="Tag name"
				icon={Hash}
				autoFocus
				selectTextOnFocus
				autoCapitalize="none"
				autoComplete="off"
				autoCorrect={false}
				blurOnSubmit={false}
				enterKeyHint="done"
				value={input}
				errorMessage={errorMessage}
				onChangeText={(text) => {
					setInput(text);
					setErrorMessage(undefined);
				}}
				onSubmitEditing={submitInput}
			/>
			<Button label={submitLabel} onPress={submitInput} />
			{suggestions.length > 0 && (
				<LabelledGroup label={suggestionLabel}>
					<ChipGroup>
						{suggestions.map(({ tag }) => (
							<Chip
								key={tag}
								icon={Hash}
								label={tag}
								onPress={() => submitTag(tag)}
							/>
						))}
					</ChipGroup>
				</LabelledGroup>
			)}
		</Sheet>
	);
}
