import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';

import { useKnownPage } from '@/hooks/use-sharing';
import type { Entry } from '@/types/entry';

import { createLazyComponent, loadSecondaryScreens } from '../ui/lazy-component';
import type { MenuAction } from '../ui/menu-sheet';
import { Sheet } from '../ui/sheet';

const PublishSteps = createLazyComponent(async () => (await loadSecondaryScreens()).PublishSteps);

/** The publish sheet, which the caller renders, and the Share menu's publishing and posting actions. */
export function usePublishSheet(entry: Entry) {
	const [isOpen, setIsOpen] = useState(false);
	const page = useKnownPage(entry.id);
	const title = page ? 'Published page' : 'Publish';
	const openSheet = () => setIsOpen(true);
	const closeSheet = () => setIsOpen(false);
	const menuActions: MenuAction[] = [
		{ title, icon: Globe, onSelect: openSheet },
		{
			title: 'Post to a network',
			icon: AtSign,
			onSelect: () => router.navigate(`/entry/${entry.id}/post`),
		},
	];
	const sheet = (
		<Sheet title={title} isOpen={isOpen} onClose={closeSheet}>
			<PublishSteps entry={entry} page={page} onClose={closeSheet} />
		</Sheet>
	);
	return { sheet, openSheet, menuActions };
}
