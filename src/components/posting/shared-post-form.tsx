import { zodResolver } from '@hookform/resolvers/zod';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { useOpenJournal } from '@/hooks/use-runtime';
import { shareText } from '@/platform/text-share';
import { composePostText } from '@/services/publishing/post-text';
import { addPostLink, postLinkSchema } from '@/services/publishing/social-posts';
import { showErrorToast } from '@/stores/toast';

import { copyText } from '../entry/copy-text';
import { Button } from '../ui/button';
import { FormField } from '../ui/form-field';
import { type PostFormProps, PostTextFields } from './post-text-fields';

const resolver = zodResolver(z.object({ link: postLinkSchema }));

/** Posts through the share sheet, or the clipboard where there is none, and keeps the post's link. */
export function SharedPostForm({ entry, draftState, pageUrl, onPosted }: PostFormProps) {
	const journal = useOpenJournal();
	const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: { link: '' } });
	const text = composePostText(draftState.draft, pageUrl);
	const saveLink = handleSubmit(({ link }) =>
		addPostLink(journal, entry.id, link)
			.then(() => onPosted('Link saved'))
			.catch(showErrorToast),
	);
	return (
		<>
			<PostTextFields draftState={draftState} pageUrl={pageUrl} />
			<Button
				icon={shareText ? Share : Copy}
				label={shareText ? 'Choose an app' : 'Copy text'}
				isDisabled={!text}
				onPress={() =>
					shareText ? void shareText(text).catch(showErrorToast) : copyText(text)
				}
			/>
			<View className="gap-3">
				<FormField
					control={control}
					name="link"
					label="Link to your post"
					description="Once you have posted, paste the link here to keep it with the entry."
					inputMode="url"
					autoCapitalize="none"
					autoCorrect={false}
					onSubmitEditing={() => void saveLink()}
				/>
				<Button
					variant="secondary"
					label="Save link"
					isBusy={formState.isSubmitting}
					onPress={saveLink}
				/>
			</View>
		</>
	);
}
