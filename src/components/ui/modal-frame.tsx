import { useEffect, useEffectEvent } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { useIsWideLayout } from '@/hooks/use-layout';

import type { SheetFrameProps } from './sheet-types';

/**
 * A dialog in the wide layout, and the bottom sheet of a narrow browser window. On web, `Modal`
 * traps focus, returns it and closes on Escape, none of which heroui's overlays do.
 */
export function ModalFrame({
	title,
	isOpen,
	onClose,
	onClosed,
	header,
	children,
}: SheetFrameProps) {
	const isWide = useIsWideLayout();
	const reportClosed = useEffectEvent(onClosed);
	const isIos = Platform.OS === 'ios';
	useEffect(() => {
		// Only iOS dismisses asynchronously.
		if (!isOpen && !isIos) reportClosed();
	}, [isOpen, isIos]);

	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			supportedOrientations={['portrait', 'landscape']}
			aria-label={title}
			visible={isOpen}
			onRequestClose={onClose}
			onDismiss={isIos ? onClosed : undefined}
		>
			<KeyboardAvoidingView
				behavior="padding"
				className={twJoin('flex-1 items-center', isWide ? 'justify-center' : 'justify-end')}
			>
				<View
					tabIndex={-1}
					className={twJoin(
						'modal-panel z-10 max-h-[92%] w-full bg-overlay shadow-overlay',
						isWide ? 'max-w-lg rounded-4xl' : 'max-w-2xl rounded-t-4xl',
					)}
				>
					{header}
					<ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
				</View>
				<Pressable
					aria-hidden
					tabIndex={-1}
					onPress={onClose}
					className="absolute inset-0 cursor-auto bg-backdrop"
				/>
			</KeyboardAvoidingView>
		</Modal>
	);
}
