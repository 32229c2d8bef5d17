import { BottomSheet, type BottomSheetRef } from 'heroui-native/bottom-sheet';
import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import type { SheetFrameProps } from './sheet-types';

const MAX_BODY_HEIGHT_RATIO = 0.72;

/** The platform's own bottom sheet. */
export function BottomSheetFrame({
	title,
	isOpen,
	onClose,
	onClosed,
	header,
	children,
}: SheetFrameProps) {
	const sheetRef = useRef<BottomSheetRef>(null);
	const maxHeight = useWindowDimensions().height * MAX_BODY_HEIGHT_RATIO;
	useEffect(() => {
		void (isOpen ? sheetRef.current?.present() : sheetRef.current?.dismiss());
	}, [isOpen]);

	const handleDismissal = () => {
		if (isOpen) onClose();
		onClosed();
	};
	return (
		<BottomSheet ref={sheetRef} onDidDismiss={handleDismissal}>
			<BottomSheet.Content aria-label={title} className="px-0 pt-2">
				{header}
				<ScrollView
					nestedScrollEnabled
					keyboardShouldPersistTaps="handled"
					automaticallyAdjustKeyboardInsets
					style={{ maxHeight }}
				>
					{children}
				</ScrollView>
			</BottomSheet.Content>
		</BottomSheet>
	);
}
