import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { navigateFromRoot, useNewEntry } from '@/hooks/use-entry-navigation';
import { useLayoutStore } from '@/stores/layout-store';

import { Chip } from '../ui/chip';
import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { Sheet } from '../ui/sheet';
import { captureTypeAhead } from './type-ahead';

const MODIFIER = /Mac|iPad|iPhone/.test(navigator.userAgent) ? '⌘' : 'Ctrl';
const SHORTCUT_KEYS = {
	'New entry': 'N',
	Search: '/',
	Bold: `${MODIFIER} B`,
	Italic: `${MODIFIER} I`,
	Link: `${MODIFIER} K`,
	'Close what is open': 'Esc',
	'Show this list': '?',
};

function openSearch(): void {
	captureTypeAhead();
	useLayoutStore.setState((state) => ({ searchShortcutCount: state.searchShortcutCount + 1 }));
	navigateFromRoot('/search');
}

export function KeyboardShortcuts() {
	const startNewEntry = useNewEntry();
	const [isListOpen, setIsListOpen] = useState(false);

	const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
		const { target, key, ctrlKey, metaKey, altKey, repeat } = event;
		if (ctrlKey || metaKey || altKey || repeat || event.defaultPrevented) return;
		if (target instanceof Element && target.closest('input, textarea')) return;
		// Not by `target`: focus falls to the body when an overlay removes the focused element.
		if (document.querySelector('[aria-modal]')) return;
		const actions: Record<string, () => void> = {
			n: () => void startNewEntry({ onError: captureTypeAhead() }),
			'/': openSearch,
			'?': () => setIsListOpen(true),
			Escape: () => router.canDismiss() && router.back(),
		};
		if (!actions[key]) return;
		event.preventDefault();
		actions[key]();
	});
	useEffect(() => {
		document.addEventListener('keydown', handleKeyDown);
		return () => document.removeEventListener('keydown', handleKeyDown);
	}, []);

	return (
		<Sheet title="Shortcuts" isOpen={isListOpen} onClose={() => setIsListOpen(false)}>
			<RowGroup>
				{Object.entries(SHORTCUT_KEYS).map(([title, keys]) => (
					<ListRow key={title} title={title} trailing={<Chip label={keys} />} />
				))}
			</RowGroup>
		</Sheet>
	);
}
