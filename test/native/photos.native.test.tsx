import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { imageCodec } from '@/platform/image-codec';
import { photoFiles } from '@/platform/photo-files';
import { photoPicker } from '@/platform/photo-picker';
import { isSystemDialogOpen } from '@/platform/system-dialog';
import { listEntryPage } from '@/services/entry/entry-list';
import { loadEntry } from '@/services/entry/entry-store';

import { pressControl, renderNativeApp } from '../support/native';

/** A 4032 x 3024 JPEG with no EXIF: its frame header, an empty scan and the end marker. */
const JPEG_BYTES = Uint8Array.from(
	Buffer.from('ffd8ffc0000b080bd00fc001011100ffda0008010100003f0000ffd9', 'hex'),
);
/** iOS reports unsigned degrees, and Android signed ones. */
const SYSTEM_EXIF = {
	DateTimeOriginal: '2025:06:14 18:30:00',
	Model: 'Test camera',
	GPSLatitude: 38.725,
	GPSLatitudeRef: 'N',
	GPSLongitude: Platform.OS === 'ios' ? 9.15 : -9.15,
	GPSLongitudeRef: 'W',
};

const mockSharedObjects = new Set();
jest.mock('expo-crypto', () => ({
	...jest.requireActual('expo-crypto'),
	randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-image-picker', () => ({
	...jest.requireActual('expo-image-picker'),
	getPendingResultAsync: jest.fn(async () => null),
	launchCameraAsync: jest.fn(),
	launchImageLibraryAsync: jest.fn(),
	requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => {
	const fileSystem = require('expo-file-system');
	const createSharedObject = (members) => {
		const object = { ...members, release: () => mockSharedObjects.delete(object) };
		mockSharedObjects.add(object);
		return object;
	};
	const manipulate = (uri) => {
		let size = { width: 4032, height: 3024 };
		const context = createSharedObject({
			resize: (nextSize) => ((size = nextSize), context),
			async renderAsync() {
				const bytes = await new fileSystem.File(uri).bytes();
				const saveAsync = async () => {
					const file = new fileSystem.File(
						fileSystem.Paths.cache,
						`${Math.random()}.jpg`,
					);
					file.write(bytes);
					return { uri: file.uri, ...size };
				};
				return createSharedObject({ ...size, saveAsync });
			},
		});
		return context;
	};
	return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

function createPickerResult() {
	const file = new File(Paths.cache, 'ImagePicker', 'picked.jpg');
	file.create({ intermediates: true, overwrite: true });
	file.write(JPEG_BYTES);
	return { canceled: false, assets: [{ uri: file.uri, fileName: null, exif: SYSTEM_EXIF }] };
}

async function waitForPhotoEntry(journal) {
	return waitFor(async () => {
		const [item] = await listEntryPage(journal);
		expect(item).toMatchObject({ localDay: '2025-06-14', photoCount: 1 });
		return loadEntry(journal, item.id);
	});
}

beforeEach(() => jest.clearAllMocks());

it('makes an entry from a library photo, with its date and place, and shows it', async () => {
	const journal = await renderNativeApp();
	ImagePicker.launchImageLibraryAsync.mockImplementation(async () => createPickerResult());
	await pressControl('Quick photo');
	await pressControl('Choose from library');

	const { photos, context } = await waitForPhotoEntry(journal);
	expect(photos).toMatchObject([{ width: 4032, height: 3024 }]);
	expect(context).toMatchObject({ lat: 38.725, lng: -9.15 });
	expect(ImagePicker.launchImageLibraryAsync.mock.calls).toMatchObject([
		[{ quality: 1, selectionLimit: 10 }],
	]);
	expect(await photoFiles.readFile(`${photos[0].id}-original`)).toEqual(JPEG_BYTES);
	expect(new Directory(Paths.cache, 'ImagePicker').list()).toEqual([]);

	await pressControl('Photo 1 of 1');
	await pressControl('View');
	await screen.findByText('Test camera');
	fireEvent(screen.getByTestId('photo-pager'), 'layout', {
		nativeEvent: { layout: { width: 390, height: 600 } },
	});
	await waitFor(async () =>
		expect(await photoFiles.openUri(`${photos[0].id}-display.jpg`)).not.toBeNull(),
	);
	await pressControl('Close photo');

	ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
	await pressControl('Add photo');
	await pressControl('Take a photo');
	await screen.findByText('Yestern is not allowed to use the camera.');
	expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('keeps the photo of a pick during which the app was destroyed', async () => {
	ImagePicker.getPendingResultAsync.mockResolvedValueOnce(createPickerResult());
	expect((await waitForPhotoEntry(await renderNativeApp())).photos).toHaveLength(1);
});

it('opens the camera with permission granted, as a system dialog', async () => {
	ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
	ImagePicker.launchCameraAsync.mockImplementation(
		async () => isSystemDialogOpen() && createPickerResult(),
	);
	const [file] = await photoPicker.pickPhotos('camera', 1);
	expect(file.byteCount).toBe(JPEG_BYTES.length);
	expect(await file.readBytes()).toEqual(JPEG_BYTES);
});

it('shrinks a photo, releases each bitmap, and reports a file that does not decode', async () => {
	await photoFiles.writeFile('source', JPEG_BYTES);
	const { uri } = await photoFiles.openUri('source');
	const options = { maxEdge: 2560, quality: 0.85 };
	expect(await imageCodec.renderJpeg(uri, options)).toMatchObject({ width: 2560, height: 1920 });
	await photoFiles.removeAllFiles();
	expect(await imageCodec.renderJpeg(uri, options)).toBeNull();
	expect(mockSharedObjects.size).toBe(0);
});

it('uploads from a temporary file, and removes it', async () => {
	const appendPart = jest
		.spyOn(FormData.prototype, 'append')
		.mockImplementationOnce(() => undefined);
	const { release } = photoFiles.createUploadForm('file', JPEG_BYTES);
	const [[fieldName, { uri }]] = appendPart.mock.calls;
	expect([fieldName, await new File(uri).bytes()]).toEqual(['file', JPEG_BYTES]);
	release();
	expect(new File(uri).exists).toBe(false);
});

it('still opens the library while the camera permission is never answered', async () => {
	ImagePicker.requestCameraPermissionsAsync.mockReturnValue(new Promise(() => undefined));
	ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
	void photoPicker.pickPhotos('camera', 1);
	expect(await photoPicker.pickPhotos('library', 1)).toEqual([]);
	expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});
