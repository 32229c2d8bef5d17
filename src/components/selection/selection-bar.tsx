import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import { formatCount, formatNumber } from '@/utils/format-number';

import { useDismissKey } from '../editor/use-dismiss-key';
import { useBulkActions } from '../entry-list/use-bulk-actions';
import { useSendActions } from '../export/use-send-actions';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { type MenuAction, MenuSheet } from '../ui/menu-sheet';
import { Text } from '../ui/text';

interface SelectionBarProps {
	readonly selectedIds: ReadonlySet<string>;
	readonly onEnd: () => void;
}

function DismissKeyHandler({ onEnd }: Pick<SelectionBarProps, 'onEnd'>) {
	useDismissKey(onEnd);
	return null;
}

/** Heads a list in selection mode, with the count and the menu of actions. */
export function SelectionBar({ selectedIds, onEnd }: SelectionBarProps) {
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const isFocused = useIsFocused();
	const entryIds = [...selectedIds];
	const { editActions, deleteAction, tagSheet } = useBulkActions(entryIds, onEnd);
	const sendActions: MenuAction[] = Object.values(useSendActions(entryIds));
	return (
		<View className="mx-4 my-1 flex-row items-center gap-1 rounded-4xl bg-surface p-1.5 shadow-surface">
			<IconButton icon={X} label="Stop selecting" onPress={onEnd} />
			<Text role="status" aria-live="polite" variant="strong" className="flex-1">
				{formatNumber(entryIds.length)} selected
			</Text>
			<Button
				isCompact
				label="Actions"
				isDisabled={entryIds.length === 0}
				onPress={() => setIsMenuOpen(true)}
			/>
			<MenuSheet
				title={formatCount(entryIds.length, 'entry', 'entries')}
				actions={[...editActions, ...sendActions, deleteAction]}
				isOpen={isMenuOpen}
				onClose={() => setIsMenuOpen(false)}
			/>
			{tagSheet}
			{isFocused && <DismissKeyHandler onEnd={onEnd} />}
		</View>
	);
}
