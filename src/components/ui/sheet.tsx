import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useIsWideLayout } from '@/hooks/use-layout';

import { BottomSheetFrame } from './bottom-sheet-frame';
import { IconButton } from './icon-button';
import { ModalFrame } from './modal-frame';
import type { SheetFrameProps } from './sheet-types';
import { Text } from './text';

export interface SheetProps
	extends
		Pick<SheetFrameProps, 'title' | 'isOpen' | 'onClose'>,
		Partial<Pick<SheetFrameProps, 'onClosed'>> {
	readonly description?: string;
	/** Mounted only while the sheet is on screen, so their state resets each time it opens. */
	readonly children: ReactNode;
}

/** A bottom sheet on phones and a dialog in the wide layout. */
export function Sheet({ title, description, isOpen, onClose, onClosed, children }: SheetProps) {
	const Frame = useIsWideLayout() ? ModalFrame : BottomSheetFrame;
	const [isMounted, setIsMounted] = useState(isOpen);
	// A swipe removes a native sheet even if `onClose` leaves `isOpen` true; a new key presents it again.
	const [frameKey, setFrameKey] = useState(0);
	if (isOpen && !isMounted) setIsMounted(true);
	if (!isMounted) return null;

	const header = (
		<View className="gap-1 ps-5 pe-3 pt-5 pb-2">
			<View className="flex-row items-start gap-2">
				<Text variant="heading" className="flex-1 pt-1">
					{title}
				</Text>
				<IconButton icon={X} label="Close" tone="muted" onPress={onClose} />
			</View>
		</View>
	);
	const unmountFrame = () => {
		setIsMounted(false);
		setFrameKey(frameKey + 1);
		onClosed?.();
	};
	return (
		<Frame
			key={frameKey}
			title={title}
			isOpen={isOpen}
			onClose={onClose}
			onClosed={unmountFrame}
			header={header}
		>
			<View className="gap-4 px-4 pt-1 pb-6">
				{description ? (
					<Text tone="muted" className="px-1">
						{description}
					</Text>
				) : null}
				{children}
			</View>
		</Frame>
	);
}
