import { View } from 'react-native';

import type { EntryListItem } from '@/types/entry';
import { formatCount } from '@/utils/format-number';

import { Text } from '../ui/text';
import { PhotoImage } from './photo-image';

/** What the card of an entry without text says. */
export function describePhotos({ photoCount }: EntryListItem): string {
	if (photoCount === 0) return '';
	return photoCount === 1 ? 'A photo' : formatCount(photoCount, 'photo');
}

/** The first photo at the right of an entry's card, with the number of further ones. */
export function RowThumbnail({ entry }: { readonly entry: EntryListItem }) {
	if (!entry.coverPhotoId) return null;
	return (
		<View className="self-start">
			<PhotoImage
				photoId={entry.coverPhotoId}
				label={describePhotos(entry)}
				className="size-[72px] rounded-2xl"
			/>
			{entry.photoCount > 1 && (
				<View
					aria-hidden
					className="absolute end-1 bottom-1 rounded-full bg-surface px-1.5"
				>
					<Text variant="caption" tone="foreground">
						+{entry.photoCount - 1}
					</Text>
				</View>
			)}
		</View>
	);
}
