import { range } from 'es-toolkit/math/range';
import Expand from 'lucide-react-native/icons/expand';
import { useEffect, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { useRuntime } from '@/hooks/use-runtime';
import { MAX_ENTRY_PHOTOS } from '@/services/photo/photo-error';
import { retainPhotos } from '@/services/photo/photo-library';
import { updatePhotoAddition, usePhotoAddition } from '@/stores/photo-addition-store';
import type { EntryPhoto } from '@/types/entry';

import type { EditorPartProps } from '../editor/editor-part-props';
import { MenuSheet } from '../ui/menu-sheet';
import { Spinner } from '../ui/spinner';
import { Touchable } from '../ui/touchable';
import { AdditionNotices } from './addition-notices';
import { PhotoImage } from './photo-image';
import { PhotoViewer } from './photo-viewer';
import { UploadFailureBadge, UploadFailureNotice } from './upload-failure';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';
import { usePhotoActions } from './use-photo-actions';

const TILE_CLASS_NAME = 'size-[60px] rounded-2xl';

function StripPhoto({ photo, ...props }: EditorPartProps & { readonly photo: EntryPhoto }) {
	const { photos } = props.entry;
	const index = photos.indexOf(photo);
	const label = `Photo ${index + 1} of ${photos.length}`;
	const actions = usePhotoActions(props, photo);
	const [overlay, setOverlay] = useState<'menu' | 'viewer' | null>(null);
	const closeOverlay = () => setOverlay(null);
	const openMenu = () => {
		Keyboard.dismiss();
		setOverlay('menu');
	};
	return (
		<View>
			<Touchable aria-label={label} className={TILE_CLASS_NAME} onPress={openMenu}>
				<PhotoImage photoId={photo.id} className={TILE_CLASS_NAME} />
				<UploadFailureBadge photoId={photo.id} />
			</Touchable>
			<MenuSheet
				title={label}
				isOpen={overlay === 'menu'}
				onClose={closeOverlay}
				actions={[
					{ title: 'View', icon: Expand, onSelect: () => setOverlay('viewer') },
					...actions,
				]}
			/>
			{overlay === 'viewer' && (
				<PhotoViewer photos={photos} initialIndex={index} onClose={closeOverlay} />
			)}
		</View>
	);
}

/** The editor's strip of photos, with the notices that adding and uploading them can raise. */
export function EditorPhotos({ entry, editor }: EditorPartProps) {
	const { photoLibrary } = useRuntime();
	const { pendingCount } = usePhotoAddition(entry.id);
	// Above the keyboard, a small phone has room for the text or a lasting notice, not both.
	const isKeyboardVisible = useIsKeyboardVisible();
	const photoIds = entry.photos.map(({ id }) => id);
	// If another device purges the entry, the next autosave revives it with the photos it opened with.
	const [initialPhotoIds] = useState(photoIds);
	useEffect(() => {
		const releasePhotos = retainPhotos(photoLibrary, initialPhotoIds);
		// Deferred, so that the editor's closing save is queued ahead of the clean-up.
		return () => void setTimeout(releasePhotos);
	}, [photoLibrary, initialPhotoIds]);
	useEffect(() => {
		updatePhotoAddition(entry.id, { isEditorOpen: true });
		return () =>
			updatePhotoAddition(entry.id, { isEditorOpen: false, failures: [], suggestion: null });
	}, [entry.id]);

	return (
		<>
			{photoIds.length + pendingCount > 0 && (
				<ScrollView
					horizontal
					testID="editor-photos"
					keyboardShouldPersistTaps="always"
					showsHorizontalScrollIndicator={false}
					contentContainerClassName="gap-2 px-4 py-2"
				>
					{entry.photos.map((photo) => (
						<StripPhoto key={photo.id} photo={photo} entry={entry} editor={editor} />
					))}
					{range(Math.min(pendingCount, MAX_ENTRY_PHOTOS)).map((index) => (
						<View
							key={index}
							className={`${TILE_CLASS_NAME} justify-center bg-default`}
						>
							<Spinner />
						</View>
					))}
				</ScrollView>
			)}
			<AdditionNotices entryId={entry.id} />
			{!isKeyboardVisible && (
				<UploadFailureNotice photoIds={photoIds} className="mx-4 my-1" />
			)}
		</>
	);
}
