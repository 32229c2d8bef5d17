import type { PhotoFiles } from './types';

export const createBlobForm: PhotoFiles['createUploadForm'] = (fieldName, bytes, file) => {
	const body = new FormData();
	body.append(fieldName, new Blob([bytes], { type: file?.type }), file?.name ?? 'photo');
	return { body, release: () => undefined };
};
