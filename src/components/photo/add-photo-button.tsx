import ImagePlus from 'lucide-react-native/icons/image-plus';

import { useRuntime } from '@/hooks/use-runtime';
import type { PhotoSource, PickedPhoto } from '@/platform/photo-picker/types';
import { addPhotos, pickPhotos } from '@/runtime/photo-addition';
import { MAX_ENTRY_PHOTOS, PhotoError } from '@/services/photo/photo-error';
import { showErrorToast } from '@/stores/toast';

import type { EditorPartProps } from '../editor/editor-part-props';
import { PhotoSourceButton } from './photo-source-button';

/** Returns the function that adds files to the entry in the editor. */
export function usePhotoAdder({ entry, editor }: EditorPartProps) {
	const runtime = useRuntime();
	return (files: readonly PickedPhoto[]) =>
		void addPhotos(runtime, entry, files, editor.isNew ? 'suggest' : 'ignore');
}

export function AddPhotoButton(props: EditorPartProps) {
	const runtime = useRuntime();
	const addFiles = usePhotoAdder(props);
	const remainingCount = MAX_ENTRY_PHOTOS - props.entry.photos.length;
	const pickFiles = (source: PhotoSource) =>
		void pickPhotos(runtime, source, remainingCount, props.entry).then(addFiles);
	return (
		<PhotoSourceButton
			icon={ImagePlus}
			size={18}
			tone="muted"
			label="Add photo"
			onChoose={pickFiles}
			{...(remainingCount <= 0 && {
				onPress: () => showErrorToast(new PhotoError('tooManyPhotos')),
			})}
		/>
	);
}
