import { useEffect } from 'react';

import { navigateToEntry } from '@/hooks/use-entry-navigation';
import { useMonthPhotos } from '@/hooks/use-looking-back';
import { getLocalDayOfKey } from '@/services/entry/sort-key';
import type { GridCell } from '@/services/looking-back/photo-grid';
import { showErrorToast } from '@/stores/toast';

import { PhotoViewer } from '../photo/photo-viewer';
import { Button } from '../ui/button';

interface MonthViewerProps {
	readonly cell: GridCell;
	readonly onClose: () => void;
}

/** Pages through the photos in the month of `cell`, starting at it. */
export function MonthViewer({ cell, onClose }: MonthViewerProps) {
	const { data: photos, error } = useMonthPhotos(getLocalDayOfKey(cell.sortKey).slice(0, 7));
	useEffect(() => {
		if (!error) return;
		showErrorToast(error);
		onClose();
	}, [error, onClose]);
	if (!photos) return null;

	const initialIndex = photos.findIndex(
		({ sortKey, position }) => sortKey === cell.sortKey && position === cell.position,
	);
	const openEntry = (index: number) => {
		onClose();
		if (photos[index]) navigateToEntry(photos[index].entryId);
	};
	return (
		<PhotoViewer
			photos={photos}
			initialIndex={Math.max(0, initialIndex)}
			onClose={onClose}
			renderActions={(index) => (
				<Button
					isCompact
					variant="secondary"
					label="Open entry"
					onPress={() => openEntry(index)}
				/>
			)}
		/>
	);
}
