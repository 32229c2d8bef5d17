import { noop } from 'es-toolkit/function/noop';
import { Linking } from 'react-native';
import { z } from 'zod';

import { describeError, UserError } from '@/errors/user-error';
import type { PhotoSource, PickedPhoto } from '@/platform/photo-picker/types';
import { defineDeviceValue, getDeviceValue, setDeviceValue } from '@/services/device-values';
import { addPhotoToEntry, type PhotoTarget } from '@/services/photo/add-photo';
import { applyPhotoContext, isFromAnotherDay } from '@/services/photo/photo-context';
import { registerPendingSave } from '@/stores/pending-saves';
import { getPhotoAddition, updatePhotoAddition } from '@/stores/photo-addition-store';
import { showErrorToast, showToast } from '@/stores/toast';
import { ENTRY_SOURCES, type PhotoExif } from '@/types/entry';
import { getDeviceTimeZone } from '@common/time-zone';

import type { Runtime } from './types';

/** The entry for which the picker was last opened; null for a Quick photo. */
const PICK_TARGET = defineDeviceValue<PhotoTarget | null>(
	'photos-pick-target',
	z
		.object({
			id: z.string(),
			createdAt: z.number(),
			timeZone: z.string(),
			source: z.enum(ENTRY_SOURCES),
		})
		.nullable(),
	null,
);

/** What happens to the date and place of the first photo that has any. */
export type ExifPolicy = 'ignore' | 'suggest' | 'apply';

/** Opens the library or the camera, reports a failure, and resolves to the chosen files. */
export async function pickPhotos(
	{ adapters, journal }: Runtime,
	photoSource: PhotoSource,
	maxCount: number,
	entry: PhotoTarget | null,
): Promise<readonly PickedPhoto[]> {
	const target = PICK_TARGET.schema.parse(entry);
	// Not awaited: a browser opens its chooser only straight after a click.
	setDeviceValue(journal, PICK_TARGET, target).catch(noop);
	const result = await adapters.photoPicker
		.pickPhotos(photoSource, maxCount)
		.catch(showErrorToast);
	if (result !== 'refused') return result ?? [];
	showToast('Yestern is not allowed to use the camera.', {
		label: 'Settings',
		onPress: () => void Linking.openSettings(),
	});
	return [];
}

/** Resolves to whether `exif` had anything for `policy` to use. */
async function applyExifPolicy(
	{ journal }: Runtime,
	target: PhotoTarget,
	exif: PhotoExif,
	policy: ExifPolicy,
): Promise<boolean> {
	if (policy === 'suggest' && isFromAnotherDay(exif, target)) {
		updatePhotoAddition(target.id, { suggestion: exif });
		return true;
	}
	if (policy !== 'apply' || (exif.takenAt ?? exif.lat) === undefined) return false;
	await applyPhotoContext(journal, target.id, exif);
	return true;
}

function reportFailure(entryId: string, file: PickedPhoto, error: unknown): void {
	const { isEditorOpen, failures } = getPhotoAddition(entryId);
	const message = `${file.name}: ${describeError(error, 'The file could not be read.')}`;
	if (isEditorOpen) updatePhotoAddition(entryId, { failures: [...failures, message] });
	else showErrorToast(new UserError(message));
}

/** Adds `files` one by one, so that memory stays bounded. A refused file stops no other. */
export async function addPhotos(
	runtime: Runtime,
	target: PhotoTarget,
	files: readonly PickedPhoto[],
	policy: ExifPolicy,
): Promise<void> {
	const changePendingCount = (change: number) =>
		updatePhotoAddition(target.id, {
			pendingCount: getPhotoAddition(target.id).pendingCount + change,
		});
	const addEachFile = async () => {
		let isExifUsed = false;
		for (const file of files) {
			try {
				const { exif } = await addPhotoToEntry(runtime.photoLibrary, target, file).finally(
					file.release,
				);
				isExifUsed ||= await applyExifPolicy(runtime, target, exif, policy);
			} catch (error) {
				reportFailure(target.id, file, error);
			}
			changePendingCount(-1);
		}
	};
	changePendingCount(files.length);
	const addition = addEachFile();
	await addition.finally(registerPendingSave(() => addition));
}

/** Adds the photos of a pick that was open when Android destroyed the app. */
export async function resumeInterruptedPick(runtime: Runtime): Promise<void> {
	const { adapters, journal } = runtime;
	const files = await adapters.photoPicker.takeInterruptedPick();
	if (files.length === 0) return;
	const target = await getDeviceValue(journal, PICK_TARGET);
	if (target) return addPhotos(runtime, target, files, 'ignore');
	const date = { createdAt: journal.getTime(), timeZone: getDeviceTimeZone() };
	await addPhotos(
		runtime,
		{ ...date, id: journal.generateId(), source: 'phone' },
		files,
		'apply',
	);
}
