import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { z } from 'zod';

import { labelSchema } from '@/services/context/context-input';
import { setEntryFields } from '@/services/entry/entry-updates';

import { Button } from '../ui/button';
import { FormField } from '../ui/form-field';
import type { ItemFormProps } from './item-form-props';

const optionalLabelSchema = labelSchema.transform((text) => text || null);
const formSchema = z
	.object({ musicTitle: optionalLabelSchema, musicArtist: optionalLabelSchema })
	.refine(({ musicTitle, musicArtist }) => musicTitle ?? musicArtist, {
		path: ['musicTitle'],
		error: 'Enter a title or an artist.',
	});

export function MusicForm({ entry: { context }, onSave }: ItemFormProps) {
	const artistRef = useRef<TextInput>(null);
	const { control, handleSubmit } = useForm({
		resolver: zodResolver(formSchema),
		defaultValues: {
			musicTitle: context.musicTitle ?? '',
			musicArtist: context.musicArtist ?? '',
		},
	});
	const submitMusic = handleSubmit((music) => onSave(setEntryFields({ music })));
	return (
		<>
			<FormField
				control={control}
				name="musicTitle"
				label="Title"
				autoFocus={!context.musicTitle}
				enterKeyHint="next"
				onSubmitEditing={() => artistRef.current?.focus()}
			/>
			<FormField
				control={control}
				ref={artistRef}
				name="musicArtist"
				label="Artist"
				enterKeyHint="done"
				onSubmitEditing={() => submitMusic()}
			/>
			<Button label="Save" onPress={submitMusic} />
		</>
	);
}
