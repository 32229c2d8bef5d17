import { File } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import {
	AssetField,
	getPermissionsAsync,
	MediaType,
	Query,
	requestPermissionsAsync,
} from 'expo-media-library';

import { runSystemDialog } from '../system-dialog';
import type { CameraRoll, CameraRollAccess } from './types';

async function getAccess(): Promise<CameraRollAccess> {
	const { granted, canAskAgain, accessPrivileges } = await getPermissionsAsync();
	if (granted) return accessPrivileges === 'limited' ? 'denied' : 'granted';
	return canAskAgain ? 'undetermined' : 'denied';
}

export const cameraRoll: CameraRoll | null = {
	getAccess,
	async requestAccess() {
		if ((await getAccess()) === 'undetermined')
			await runSystemDialog(() => requestPermissionsAsync());
		else await openSettings();
	},
	async findNewestPhoto(time) {
		const [asset] = await new Query()
			.eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
			.lte(AssetField.CREATION_TIME, time)
			.orderBy({ key: AssetField.CREATION_TIME, ascending: false })
			.limit(1)
			.exe();
		if (!asset) return null;
		// This is the library's own file and not a copy, so the photo has no `release`.
		const file = new File(await asset.getUri());
		return { name: file.name, byteCount: file.size, readBytes: () => file.bytes() };
	},
};
