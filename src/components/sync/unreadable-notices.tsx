import { countBy } from 'es-toolkit/array/countBy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useDeviceValue } from '@/hooks/use-device-value';
import { useOpenJournal } from '@/hooks/use-runtime';
import { setDeviceValue } from '@/services/device-values';
import { REFUSED_PHOTO } from '@/services/encryption/photo-verification';
import type { Journal } from '@/services/journal';
import { SYNC_CHECKPOINT } from '@/services/sync/sync-values';
import {
	acceptPlaintextRows,
	replaceDamagedRows,
	rereadAllRows,
} from '@/services/sync/unreadable-rows';
import { useSyncStore } from '@/stores/sync-store';
import { showErrorToast } from '@/stores/toast';
import { formatCount } from '@/utils/format-number';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

const NOTICES = [
	{
		reason: 'damaged',
		title: 'couldn’t be read',
		message:
			'The server’s copy is damaged or was altered. Nothing here has changed. Only a device that holds the entry can repair it.',
		actionLabel: 'Repair from this device',
		runAction: replaceDamagedRows,
	},
	{
		reason: 'newerFormat',
		title: 'came from a newer Yestern',
		message: 'Update the app on this device, then check again.',
		actionLabel: 'Check again',
		runAction: rereadAllRows,
	},
	{
		reason: 'plaintext',
		title: 'arrived without encryption',
		message:
			'This is expected while another device is still encrypting your journal, or after the server was restored from a backup. Otherwise it may not be your writing.',
		actionLabel: 'Accept and encrypt',
		runAction: acceptPlaintextRows,
	},
] as const;

const DAMAGED_PHOTO_NOTICE = {
	message: 'The server’s copy is damaged or was altered, so it isn’t shown.',
	actionLabel: 'Dismiss',
	runAction: (journal: Journal) => setDeviceValue(journal, REFUSED_PHOTO, null),
};

/** Reports the server's rows and photos that sync has set aside. */
export function UnreadableNotices() {
	const journal = useOpenJournal();
	const [checkpoint] = useDeviceValue(SYNC_CHECKPOINT);
	const [refusedPhoto] = useDeviceValue(REFUSED_PHOTO);
	const rowCounts = countBy(
		Object.values(checkpoint?.unreadableRows ?? {}),
		({ reason }) => reason,
	);
	const notices = [
		...NOTICES.filter(({ reason }) => rowCounts[reason] > 0).map((notice) => ({
			...notice,
			subject: formatCount(rowCounts[notice.reason], 'entry', 'entries'),
		})),
		...NOTICES.filter(({ reason }) => reason === refusedPhoto?.reason).map((notice) => ({
			...notice,
			...(notice.reason === 'damaged' && DAMAGED_PHOTO_NOTICE),
			subject: 'A photo',
		})),
	];
	const applyChoice = (runAction: (journal: Journal) => Promise<void>) =>
		runAction(journal).then(() => useSyncStore.getState().syncNow?.(), showErrorToast);

	return notices.map(({ subject, title, message, actionLabel, runAction }) => (
		<Notice
			key={subject + title}
			isError
			icon={TriangleAlert}
			title={`${subject} ${title}`}
			message={message}
		>
			<Button
				isCompact
				variant="secondary"
				label={actionLabel}
				onPress={() => void applyChoice(runAction)}
			/>
		</Notice>
	));
}
