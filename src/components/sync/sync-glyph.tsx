import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Split from 'lucide-react-native/icons/split';
import { View } from 'react-native';

import { useEntrySyncState, useJournalSyncState } from '@/hooks/use-sync-state';
import type { EntryListItem } from '@/types/entry';

import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';

const GLYPHS = {
	pending: { icon: CloudUpload, tone: 'muted', label: 'Saved on this device' },
	failed: { icon: CloudAlert, tone: 'danger', label: 'Couldn’t sync' },
	conflict: { icon: Split, tone: 'foreground', label: 'Changed on two devices' },
} as const;

export function EntrySyncGlyph({ entry }: { readonly entry: EntryListItem }) {
	const syncState = useEntrySyncState(entry);
	if (!syncState) return null;
	const { label, ...iconProps } = GLYPHS[syncState];
	return (
		<View role="img" aria-label={label}>
			<Icon size={14} {...iconProps} />
		</View>
	);
}

export function JournalSyncGlyph() {
	const syncState = useJournalSyncState();
	if (!syncState) return null;
	return (
		<IconButton
			size={18}
			{...GLYPHS[syncState]}
			onPress={() => router.navigate('/settings/account')}
		/>
	);
}
