import Images from 'lucide-react-native/icons/images';
import { useCallback, useMemo, useState } from 'react';

import { useIsWideLayout } from '@/hooks/use-layout';
import { usePhotoGroups } from '@/hooks/use-looking-back';
import { buildPhotoGrid, type GridCell, type GridRow } from '@/services/looking-back/photo-grid';

import { WindowedList } from '../entry-list/windowed-list';
import { Page } from '../layout/page';
import { StatusView } from '../ui/status-view';
import { MonthViewer } from './month-viewer';
import { PhotoGridRow } from './photo-grid-row';

function getRowKey({ key }: GridRow): string {
	return key;
}

/** Rows of one type have one height, so the list's estimates need no correction. */
function getRowType({ startsMonth }: GridRow): string {
	return startsMonth ? 'labelled' : 'plain';
}

export function PhotosPage() {
	const query = usePhotoGroups();
	const columnCount = useIsWideLayout() ? 4 : 3;
	const slots = query.window?.slots;
	const rows = useMemo(() => slots && buildPhotoGrid(slots, columnCount), [slots, columnCount]);
	const [openCell, setOpenCell] = useState<GridCell | null>(null);
	const renderRow = useCallback(
		({ item }: { item: GridRow }) => (
			<PhotoGridRow row={item} columnCount={columnCount} onOpen={setOpenCell} />
		),
		[columnCount],
	);
	return (
		<Page title="Photos" layout="column">
			<WindowedList
				query={query}
				rows={rows}
				getRowKey={getRowKey}
				getSlotIndex={({ slotIndex }) => slotIndex}
				getItemType={getRowType}
				renderItem={renderRow}
				emptyView={
					<StatusView
						icon={Images}
						message="The photos you add to entries gather here, month by month."
					/>
				}
			/>
			{openCell && <MonthViewer cell={openCell} onClose={() => setOpenCell(null)} />}
		</Page>
	);
}
