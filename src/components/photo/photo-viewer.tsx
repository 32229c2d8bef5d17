import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';

import type { EntryPhoto } from '@/types/entry';

import { createLazyComponent } from '../ui/lazy-component';

export type ViewerPhoto = Omit<EntryPhoto, 'position'>;

export interface PhotoViewerProps {
	readonly photos: readonly ViewerPhoto[];
	readonly initialIndex: number;
	readonly onClose: () => void;
	/** Lets a paged list append to `photos`. */
	readonly onIndexChange?: (index: number) => void;
	/** Buttons at the top right, for the photo at `index`. */
	readonly renderActions?: (index: number) => ReactNode;
}

const ViewerContent = createLazyComponent<PhotoViewerProps>(
	async () => (await import('./viewer-content')).ViewerContent,
);

/** The full-screen viewer, with swipe and zoom. It is open while it is mounted. */
export function PhotoViewer(props: PhotoViewerProps) {
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label="Photo viewer"
			supportedOrientations={['portrait', 'landscape']}
			onRequestClose={props.onClose}
		>
			<View className="flex-1 bg-background">
				<ViewerContent {...props} />
			</View>
		</Modal>
	);
}
