import { chunk } from 'es-toolkit/array/chunk';
import { clamp } from 'es-toolkit/math/clamp';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import type { Entry } from '@/types/entry';
import { listReferencedPhotoIds } from '@common/markdown/photo-references';

import { Touchable } from '../ui/touchable';
import { PhotoImage } from './photo-image';
import { PhotoViewer } from './photo-viewer';
import { UploadFailureBadge, UploadFailureNotice } from './upload-failure';

/** A taller or wider photo is cropped on the page; the viewer shows all of it. */
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 4;

interface EntryPhotoTileProps {
	readonly entry: Entry;
	readonly photoId: string;
	readonly caption?: string;
	/** A square thumbnail that shares its row. */
	readonly isCompact?: boolean;
}

/** One of the entry's photos, which opens the viewer. Nothing if the entry lacks `photoId`. */
export function EntryPhotoTile({
	entry: { photos },
	photoId,
	caption,
	isCompact,
}: EntryPhotoTileProps) {
	const [isViewing, setIsViewing] = useState(false);
	const index = photos.findIndex(({ id }) => id === photoId);
	const photo = photos[index];
	if (!photo) return null;
	const aspectRatio = clamp(photo.width / photo.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
	return (
		<View className={isCompact ? 'flex-1' : undefined}>
			<Touchable
				aria-label={caption || `Photo ${index + 1} of ${photos.length}`}
				className="rounded-3xl"
				onPress={() => setIsViewing(true)}
			>
				<PhotoImage
					photoId={photoId}
					variant={isCompact ? 'thumbnail' : 'display'}
					className="w-full rounded-3xl"
					style={{ aspectRatio: isCompact ? 1 : aspectRatio }}
				/>
				<UploadFailureBadge photoId={photoId} />
			</Touchable>
			{isViewing && (
				<PhotoViewer
					photos={photos}
					initialIndex={index}
					onClose={() => setIsViewing(false)}
				/>
			)}
		</View>
	);
}

/** The photos that the text does not show, in pairs. With an odd number, the first has a row to itself. */
export function EntryGallery({ entry }: { readonly entry: Entry }) {
	const { text, photos } = entry;
	const referencedIds = useMemo(
		() => (/photo:/i.test(text) ? listReferencedPhotoIds(text) : []),
		[text],
	);
	const photoIds = photos.map(({ id }) => id);
	const galleryIds = photoIds.filter((id) => !referencedIds.includes(id));
	const leadingCount = galleryIds.length % 2;
	const rows = [
		...chunk(galleryIds.slice(0, leadingCount), 1),
		...chunk(galleryIds.slice(leadingCount), 2),
	];
	return (
		<>
			<UploadFailureNotice photoIds={photoIds} />
			{rows.length > 0 && (
				<View testID="entry-gallery" className="gap-2 px-1">
					{rows.map((rowIds) => (
						<View
							key={rowIds[0]}
							className={rowIds.length > 1 ? 'flex-row gap-2' : undefined}
						>
							{rowIds.map((id) => (
								<EntryPhotoTile
									key={id}
									entry={entry}
									photoId={id}
									isCompact={rowIds.length > 1}
								/>
							))}
						</View>
					))}
				</View>
			)}
		</>
	);
}
