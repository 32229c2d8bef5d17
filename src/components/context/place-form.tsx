import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { UserError } from '@/errors/user-error';
import { useTownSuggestions } from '@/hooks/use-context-lookups';
import { useAdapters } from '@/hooks/use-runtime';
import { labelSchema } from '@/services/context/context-input';
import { setEntryLocation } from '@/services/context/context-updates';
import { setEntryFields } from '@/services/entry/entry-updates';
import { formatCoordinates } from '@common/context-format';

import { Button } from '../ui/button';
import { ErrorMessage } from '../ui/error-message';
import { FormField } from '../ui/form-field';
import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { Spinner } from '../ui/spinner';
import type { ItemFormProps } from './item-form-props';

const formSchema = z.object({ placeName: labelSchema.min(1, 'Enter a name for this place.') });

export function PlaceForm({ entry, onSave }: ItemFormProps) {
	const { lat, lng, placeName, placeId } = entry.context;
	const { locationSource } = useAdapters();
	const { control, handleSubmit, formState } = useForm({
		resolver: zodResolver(formSchema),
		defaultValues: { placeName: placeName ?? '' },
	});
	const typedName = useWatch({ control, name: 'placeName' });
	const towns = useTownSuggestions(formState.isDirty ? typedName : '');
	const positionLookup = useMutation({
		mutationFn: async () => {
			const coordinates = await locationSource.getPosition();
			if (!coordinates)
				throw new UserError('Allow location access in this device’s settings first.');
			return setEntryLocation(coordinates);
		},
	});
	const submitName = handleSubmit((values) =>
		onSave(setEntryFields({ place: { ...values, placeId } })),
	);

	return (
		<>
			<FormField
				control={control}
				name="placeName"
				label="Place name"
				placeholder="A town, or your own name for it"
				autoComplete="off"
				enterKeyHint="done"
				description={
					lat === null || lng === null
						? 'Choose a town to put this entry on the map.'
						: formatCoordinates(lat, lng)
				}
				onSubmitEditing={() => submitName()}
			/>
			<RowGroup>
				{towns.map((town) => (
					<ListRow
						key={town.placeId}
						icon={MapPin}
						title={town.name}
						description={town.region}
						aria-label={`${town.name}, ${town.region}`}
						trailing={null}
						onPress={() =>
							onSave(
								setEntryLocation(town, {
									placeName: town.name,
									placeId: town.placeId,
								}),
							)
						}
					/>
				))}
				<ListRow
					icon={LocateFixed}
					title="Use current location"
					disabled={positionLookup.isPending}
					trailing={positionLookup.isPending ? <Spinner /> : null}
					onPress={() => positionLookup.mutate(undefined, { onSuccess: onSave })}
				/>
			</RowGroup>
			<ErrorMessage
				error={positionLookup.error}
				fallback="Your location couldn’t be found. Check that location is on."
			/>
			<Button label="Save" onPress={submitName} />
		</>
	);
}
