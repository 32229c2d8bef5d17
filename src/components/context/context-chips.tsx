import { partition } from 'es-toolkit/array/partition';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { ContextItem } from '@/services/context/context-settings';
import type { Entry } from '@/types/entry';

import { Chip } from '../ui/chip';
import { createLazyComponent, loadSecondaryScreens } from '../ui/lazy-component';
import { MenuSheet } from '../ui/menu-sheet';
import { Sheet } from '../ui/sheet';
import { describeContextItems, ITEM_DEFINITIONS } from './context-items';

const ItemEditor = createLazyComponent(async () => (await loadSecondaryScreens()).ItemEditor);

/** A chip for each context item, which edits it, and a last chip that adds a missing one. */
export function ContextChips({ entry }: { readonly entry: Entry }) {
	const [openSheet, setOpenSheet] = useState<'menu' | 'item' | null>(null);
	const [editedItem, setEditedItem] = useState<ContextItem>('place');
	const [presentItems, missingItems] = partition(
		describeContextItems(entry.context),
		({ label }) => label !== '',
	);
	const closeSheet = () => setOpenSheet(null);
	const editItem = (item: ContextItem) => {
		Keyboard.dismiss();
		setEditedItem(item);
		setOpenSheet('item');
	};
	const openMenu = () => {
		Keyboard.dismiss();
		setOpenSheet('menu');
	};

	return (
		<>
			{presentItems.map(({ item, title, icon, label }) => (
				<Chip
					key={item}
					icon={icon}
					label={label}
					aria-label={`${title}: ${label}`}
					onPress={() => editItem(item)}
				/>
			))}
			{missingItems.length > 0 && (
				<Chip icon={Plus} label="Add" aria-label="Add context" onPress={openMenu} />
			)}
			<MenuSheet
				title="Add context"
				isOpen={openSheet === 'menu'}
				onClose={closeSheet}
				actions={missingItems.map(({ item, title, icon }) => ({
					title,
					icon,
					onSelect: () => editItem(item),
				}))}
			/>
			<Sheet
				title={ITEM_DEFINITIONS[editedItem].title}
				isOpen={openSheet === 'item'}
				onClose={closeSheet}
			>
				<ItemEditor entry={entry} item={editedItem} onSaved={closeSheet} />
			</Sheet>
		</>
	);
}
