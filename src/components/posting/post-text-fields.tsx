import Link from 'lucide-react-native/icons/link';
import { View } from 'react-native';

import type { PostDraftState } from '@/hooks/use-post-draft';
import type { Entry } from '@/types/entry';

import { formatLink } from '../publishing/link-actions';
import { SwitchRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { TextField, type TextFieldProps } from '../ui/text-field';

export interface PostFormProps {
	readonly entry: Entry;
	readonly draftState: PostDraftState;
	/** Undefined unless the entry is published. */
	readonly pageUrl: string | undefined;
	/** Discards the draft, shows `message` and returns to the entry. */
	readonly onPosted: (message: string) => Promise<void>;
}

type PostTextFieldsProps = Pick<PostFormProps, 'draftState' | 'pageUrl'> &
	Pick<TextFieldProps, 'description' | 'errorMessage' | 'readOnly'>;

export function PostTextFields({
	draftState: { draft, changeDraft },
	pageUrl,
	...fieldProps
}: PostTextFieldsProps) {
	return (
		<View className="gap-3">
			<TextField
				multiline
				label="Post text"
				className="h-40 web:resize-none"
				value={draft.text}
				onChangeText={(text) => changeDraft({ text })}
				{...fieldProps}
			/>
			{pageUrl ? (
				<RowGroup>
					<SwitchRow
						icon={Link}
						title="Add a link to the page"
						description={formatLink(pageUrl)}
						isOn={draft.hasPageLink}
						onChange={(hasPageLink) => changeDraft({ hasPageLink })}
					/>
				</RowGroup>
			) : null}
		</View>
	);
}
