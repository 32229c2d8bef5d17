import { useState } from 'react';

import { type MenuAction, MenuSheet } from '../ui/menu-sheet';

interface ContextMenuProps {
	readonly title: string;
	readonly description?: string;
	readonly actions: readonly MenuAction[];
	readonly onClosed: () => void;
}

/** The menu of one row. It opens when it mounts; unmount it in `onClosed`. */
export function ContextMenu(props: ContextMenuProps) {
	const [isOpen, setIsOpen] = useState(true);
	return <MenuSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...props} />;
}
