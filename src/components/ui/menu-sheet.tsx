import type { LucideIcon } from 'lucide-react-native';
import { useRef } from 'react';

import { ListRow } from './list-row';
import { RowGroup } from './row-group';
import { Sheet, type SheetProps } from './sheet';

export interface MenuAction {
	readonly title: string;
	readonly description?: string;
	readonly icon: LucideIcon;
	readonly isDestructive?: boolean;
	/** Runs after the sheet has closed, so it may open another sheet or a system picker. */
	readonly onSelect: () => void;
}

interface MenuSheetProps extends Omit<SheetProps, 'children'> {
	readonly actions: readonly MenuAction[];
}

export function MenuSheet({ actions, onClosed, ...props }: MenuSheetProps) {
	const selectedAction = useRef<(() => void) | null>(null);
	const runSelectedAction = () => {
		const action = selectedAction.current;
		selectedAction.current = null;
		onClosed?.();
		action?.();
	};
	return (
		<Sheet onClosed={runSelectedAction} {...props}>
			<RowGroup>
				{actions.map(({ onSelect, ...action }) => (
					<ListRow
						key={action.title}
						trailing={null}
						onPress={() => {
							selectedAction.current = onSelect;
							props.onClose();
						}}
						{...action}
					/>
				))}
			</RowGroup>
		</Sheet>
	);
}
