import { noop } from 'es-toolkit/function/noop';
import { BottomSheet, type BottomSheetRef } from 'heroui-native/bottom-sheet';
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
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
	const scrollRef = useRef<ScrollView>(null);
	const isDismissed = useRef(false);
	const maxHeight = useWindowDimensions().height * MAX_BODY_HEIGHT_RATIO;

	const handleDismissal = () => {
		if (isDismissed.current) return;
		isDismissed.current = true;
		if (isOpen) onClose();
		onClosed();
	};
	// A sheet that fails to appear, or is dismissed before it has, sends no `onDidDismiss`.
	const reportDismissal = useEffectEvent(handleDismissal);
	useEffect(() => {
		if (isOpen) {
			isDismissed.current = false;
			sheetRef.current?.present().catch(reportDismissal);
		} else sheetRef.current?.dismiss().then(reportDismissal, reportDismissal);
	}, [isOpen]);

	// On iOS, a sheet that unmounts while it is presented stays on screen as a snapshot.
	useLayoutEffect(() => {
		const sheet = sheetRef.current;
		return () => {
			if (isDismissed.current) return;
			isDismissed.current = true;
			sheet?.dismiss().catch(noop);
		};
	}, []);

	return (
		<BottomSheet ref={sheetRef} scrollableRef={scrollRef} onDidDismiss={handleDismissal}>
			<BottomSheet.Content aria-label={title} className="px-0 pt-2">
				{header}
				<ScrollView
					ref={scrollRef}
					keyboardShouldPersistTaps="handled"
					style={{ maxHeight }}
				>
					{children}
				</ScrollView>
			</BottomSheet.Content>
		</BottomSheet>
	);
}
