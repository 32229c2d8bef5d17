import { toPickedPhoto } from './picked-file';
import type { PhotoPicker } from './types';

// expo-image-picker's web build decodes every file first, and one unknown type fails the whole pick.
export const photoPicker: PhotoPicker = {
	hasCamera: false,
	pickPhotos: () =>
		new Promise((resolve) => {
			const input = document.createElement('input');
			input.type = 'file';
			input.accept = 'image/jpeg,image/png,image/webp,image/gif,image/heic,.heic,.heif';
			input.multiple = true;
			input.hidden = true;
			const finishPick = () => {
				resolve(Array.from(input.files ?? [], toPickedPhoto));
				input.remove();
			};
			input.addEventListener('change', finishPick);
			input.addEventListener('cancel', finishPick);
			document.body.append(input);
			input.click();
		}),
	takeInterruptedPick: async () => [],
};
