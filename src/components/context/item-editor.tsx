import { useState } from 'react';

import { useContextMutation } from '@/hooks/use-context-lookups';
import { locale } from '@/platform/locale';
import type { ContextItem } from '@/services/context/context-settings';
import { removeContextItem } from '@/services/context/context-updates';
import type { RecordUpdate } from '@/services/record/record-store';
import type { Entry } from '@/types/entry';
import { formatContext } from '@common/context-format';

import { Button } from '../ui/button';
import { ErrorMessage } from '../ui/error-message';
import { ActivityForm, StepsForm } from './motion-forms';
import { MusicForm } from './music-form';
import { PlaceForm } from './place-form';
import { WeatherForm } from './weather-form';

const FORMS = {
	place: PlaceForm,
	weather: WeatherForm,
	steps: StepsForm,
	activity: ActivityForm,
	music: MusicForm,
};

interface ItemEditorProps {
	readonly entry: Entry;
	readonly item: ContextItem;
	readonly onSaved: () => void;
}

/** The content of a context chip's sheet. */
export function ItemEditor({ entry, item, onSaved }: ItemEditorProps) {
	const { mutate, error } = useContextMutation(entry.id, item);
	const [isRemovable] = useState(() => formatContext(entry.context, locale)[item] !== '');
	const saveUpdate = (update: RecordUpdate) => mutate(update, { onSuccess: onSaved });
	const Form = FORMS[item];
	return (
		<>
			<Form entry={entry} onSave={saveUpdate} />
			<ErrorMessage error={error} fallback="This wasn’t saved. Please try again." />
			{isRemovable && (
				<Button
					variant="dangerGhost"
					label={`Remove ${item}`}
					className="-mt-2"
					onPress={() => saveUpdate(removeContextItem(item))}
				/>
			)}
		</>
	);
}
