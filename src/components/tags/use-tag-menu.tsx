import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { formatEntryCount, useTagChange } from '@/hooks/use-tag-changes';
import type { TagCount } from '@/services/tag/tag-list';

import { ContextMenu } from '../entry-list/context-menu';
import { Card } from '../ui/card';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';
import { TagNameSheet } from './tag-name-sheet';

/** A tag's actions. Render `menuElements` above the list: its sheets, and a card while it works. */
export function useTagMenu() {
	const { isPending, requestChange } = useTagChange();
	const [menuTag, setMenuTag] = useState<TagCount | null>(null);
	const [renamedTag, setRenamedTag] = useState<TagCount | null>(null);
	const menuElements = (
		<>
			{isPending && (
				<Card role="status" className="mx-4 mb-2 flex-row items-center gap-3">
					<Spinner />
					<Text variant="detail">Changing your entries…</Text>
				</Card>
			)}
			{menuTag && (
				<ContextMenu
					title={`#${menuTag.tag}`}
					description={formatEntryCount(menuTag.entryCount)}
					actions={[
						{
							title: 'Rename or merge',
							icon: Pencil,
							onSelect: () => setRenamedTag(menuTag),
						},
						{
							title: 'Remove tag',
							icon: Trash,
							isDestructive: true,
							onSelect: () => requestChange({ tag: menuTag.tag, newTag: null }),
						},
					]}
					onClosed={() => setMenuTag(null)}
				/>
			)}
			{renamedTag && (
				<TagNameSheet
					title="Rename or merge"
					description={`This changes ${formatEntryCount(renamedTag.entryCount)}, hashtags in the text included.`}
					submitLabel="Rename"
					suggestionLabel="Or merge into"
					currentTag={renamedTag.tag}
					onSubmit={(newTag) => requestChange({ tag: renamedTag.tag, newTag })}
					onClosed={() => setRenamedTag(null)}
				/>
			)}
		</>
	);
	return { openMenu: setMenuTag, menuElements };
}
