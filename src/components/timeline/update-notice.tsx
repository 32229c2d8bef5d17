import { usePathname } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { useAdapters } from '@/hooks/use-runtime';
import { flushPendingSaves } from '@/stores/pending-saves';
import { showErrorToast } from '@/stores/toast';
import { useUpdateStore } from '@/stores/update-store';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

/** Offers a restart into a new version, but never beside an open editor. Otherwise `fallback`. */
export function UpdateNotice({ fallback }: { readonly fallback: ReactNode }) {
	const { appUpdater } = useAdapters();
	const { isUpdateReady } = useUpdateStore();
	const isEditing = usePathname().endsWith('/edit');
	if (!appUpdater || !isUpdateReady || isEditing) return fallback;
	return (
		<Notice icon={RefreshCw} title="A new version is ready" className="mx-4 mb-2">
			<Button
				isCompact
				variant="secondary"
				label="Restart now"
				onPress={() => flushPendingSaves().then(appUpdater.applyUpdate, showErrorToast)}
			/>
		</Notice>
	);
}
