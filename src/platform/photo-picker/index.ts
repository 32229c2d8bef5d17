import { File } from 'expo-file-system';
import {
	getPendingResultAsync,
	type ImagePickerOptions,
	type ImagePickerResult,
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync,
	UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import { runSystemDialog } from '../system-dialog';
import type { PhotoPicker, PickedPhoto } from './types';

/** With these, the picker copies the original file and does not encode it again. */
const ORIGINAL_OPTIONS: ImagePickerOptions = {
	mediaTypes: ['images'],
	quality: 1,
	exif: true,
	preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

function toPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
	return (assets ?? []).map(({ uri, fileName, exif }) => {
		const file = new File(uri);
		return {
			name: fileName ?? 'Photo',
			byteCount: file.size,
			systemExif: exif ?? undefined,
			readBytes: () => file.bytes(),
			release: () => file.exists && file.delete(),
		};
	});
}

const launchPicker: PhotoPicker['pickPhotos'] = async (source, maxCount) => {
	if (source === 'camera') {
		const { granted } = await requestCameraPermissionsAsync();
		return granted ? toPickedPhotos(await launchCameraAsync(ORIGINAL_OPTIONS)) : 'refused';
	}
	// The system's picker runs outside the app and needs no permission.
	return toPickedPhotos(
		await launchImageLibraryAsync({
			...ORIGINAL_OPTIONS,
			allowsMultipleSelection: true,
			orderedSelection: true,
			selectionLimit: maxCount,
			shouldDownloadFromNetwork: true,
		}),
	);
};

export const photoPicker: PhotoPicker = {
	hasCamera: true,
	pickPhotos: (source, maxCount) => runSystemDialog(() => launchPicker(source, maxCount)),
	async takeInterruptedPick() {
		const result = await getPendingResultAsync();
		return result && 'assets' in result ? toPickedPhotos(result) : [];
	},
};
