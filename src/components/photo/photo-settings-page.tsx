import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Images from 'lucide-react-native/icons/images';

import { useDeviceValue } from '@/hooks/use-device-value';
import { usePhotoCounts } from '@/hooks/use-photo-status';
import { useRuntime } from '@/hooks/use-runtime';
import type { PhotoCounts } from '@/services/photo/photo-counts';
import {
	DOWNLOADS_ALL_PHOTOS,
	setOriginalUploads,
	UPLOADS_ORIGINALS,
} from '@/services/photo/photo-settings';
import { canSync, useAccountStore } from '@/stores/account-store';
import { showErrorToast } from '@/stores/toast';
import { formatCount, formatNumber } from '@/utils/format-number';

import { Page } from '../layout/page';
import { ListRow, SwitchRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { UploadFailureNotice } from './upload-failure';

const MEGABYTE = 1_000_000;

function describeAvailability(counts: PhotoCounts, isSyncing: boolean): string {
	if (counts.photoCount === 0) return 'Add one in the editor, or with Quick photo';
	if (isSyncing && counts.unsentPhotoCount > 0)
		return `${formatNumber(counts.unsentPhotoCount)} waiting to upload`;
	const isComplete = counts.offlineCount === counts.photoCount;
	return `${isComplete ? 'All' : formatNumber(counts.offlineCount)} available offline`;
}

function describeOriginals(counts: PhotoCounts): string {
	const localCount = counts.unsentPhotoCount + counts.unsentOriginalCount;
	if (localCount > 0) return `${formatCount(localCount, 'is', 'are')} on this device only`;
	return 'Also on your server';
}

export function PhotoSettingsPage() {
	const { photoLibrary } = useRuntime();
	const isSyncing = useAccountStore(canSync);
	const counts = usePhotoCounts();
	const [uploadsOriginals = false] = useDeviceValue(UPLOADS_ORIGINALS);
	const [downloadsAll = false, setDownloadsAll] = useDeviceValue(DOWNLOADS_ALL_PHOTOS);
	return (
		<Page title="Photos">
			<UploadFailureNotice />
			{counts && (
				<RowGroup label="On this device">
					<ListRow
						icon={Images}
						title={
							counts.photoCount > 0
								? formatCount(counts.photoCount, 'photo')
								: 'No photos yet'
						}
						description={describeAvailability(counts, isSyncing)}
					/>
					{counts.originalByteCount > 0 && (
						<ListRow
							icon={HardDrive}
							title={`${formatNumber(Math.ceil(counts.originalByteCount / MEGABYTE))} MB of originals`}
							description={describeOriginals(counts)}
						/>
					)}
				</RowGroup>
			)}
			<RowGroup
				label="Sync"
				footnote={
					isSyncing
						? 'The original stays on the device that added it. Your other devices get a copy of up to 2,560 pixels.'
						: 'Sync is off, so no photo leaves this device. These choices apply once it is on.'
				}
			>
				<SwitchRow
					icon={CloudUpload}
					title="Upload originals"
					description="Also keep the full-size files on your server"
					isOn={uploadsOriginals}
					onChange={(isOn) =>
						void setOriginalUploads(photoLibrary, isOn).catch(showErrorToast)
					}
				/>
				<SwitchRow
					icon={CloudDownload}
					title="Download all photos"
					description="Otherwise each is fetched when you open it"
					isOn={downloadsAll}
					onChange={setDownloadsAll}
				/>
			</RowGroup>
		</Page>
	);
}
