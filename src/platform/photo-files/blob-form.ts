import type { PhotoFiles } from './types';

export const createBlobForm: PhotoFiles['createUploadForm'] = (fieldName, bytes) => {
	const body = new FormData();
	body.append(fieldName, new Blob([bytes]), 'photo');
	return { body, release: () => undefined };
};
