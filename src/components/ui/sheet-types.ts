import type { ReactNode } from 'react';

export interface SheetFrameProps {
	readonly title: string;
	readonly isOpen: boolean;
	/** The writer asked to close: a swipe, the backdrop, Escape, Back or the close button. */
	readonly onClose: () => void;
	/** The sheet has left the screen. On iOS, only now can a picker or share sheet be presented. */
	readonly onClosed: () => void;
	readonly header: ReactNode;
	readonly children: ReactNode;
}
