import { useQuery } from '@tanstack/react-query';

import { PHOTO_STATUS_QUERY_KEY } from '@/hooks/use-photo-status';
import { useOpenJournal } from '@/hooks/use-runtime';
import { getPhotoUploadProgress } from '@/services/encryption/photo-verification';

import { Card } from '../ui/card';
import { ProgressBar } from '../ui/progress-bar';

export function PhotoEncryptionProgress() {
	const journal = useOpenJournal();
	const { data } = useQuery({
		queryKey: [...PHOTO_STATUS_QUERY_KEY, 'upload-progress'],
		queryFn: () => getPhotoUploadProgress(journal),
		gcTime: 0,
	});
	if (!data || data.completedCount === data.totalCount) return null;
	return (
		<Card>
			<ProgressBar label="Encrypting photos" {...data} />
		</Card>
	);
}
