import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { useFailedUploads } from '@/hooks/use-photo-status';
import { useRuntime } from '@/hooks/use-runtime';
import { retryUploads } from '@/services/photo/upload-queue';
import { showErrorToast } from '@/stores/toast';
import { formatCount } from '@/utils/format-number';

import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface UploadFailureNoticeProps {
	/** Defaults to every photo in the journal. */
	readonly photoIds?: readonly string[];
	readonly className?: string;
}

export function UploadFailureNotice({ photoIds, className }: UploadFailureNoticeProps) {
	const { photoLibrary } = useRuntime();
	const failure = useFailedUploads(photoIds);
	if (!failure) return null;
	return (
		<Card
			role="alert"
			className={twJoin('flex-row flex-wrap items-center justify-end gap-3 py-3', className)}
		>
			<View className="min-w-[9rem] flex-1">
				<Text variant="strong" className="text-sm">
					{formatCount(failure.failedCount, 'photo')} failed to upload
				</Text>
				<Text variant="caption">Saved on this device. {failure.errorMessage}</Text>
			</View>
			<Button
				isCompact
				variant="secondary"
				label={photoIds ? 'Retry' : 'Retry all'}
				onPress={() => void retryUploads(photoLibrary, photoIds).catch(showErrorToast)}
			/>
		</Card>
	);
}

/** Marks the corner of a photo whose upload failed. */
export function UploadFailureBadge({ photoId }: { readonly photoId: string }) {
	if (!useFailedUploads([photoId])) return null;
	return (
		<View
			accessible
			role="img"
			aria-label="Upload failed"
			className="absolute end-2 top-2 size-7 items-center justify-center rounded-full bg-surface"
		>
			<Icon icon={CloudAlert} size={16} tone="danger" />
		</View>
	);
}
