import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { useEffect } from 'react';

import { useDeviceValue } from '@/hooks/use-device-value';
import { useOpenJournal } from '@/hooks/use-runtime';
import { useToday } from '@/hooks/use-today';
import { setDeviceValue } from '@/services/device-values';
import {
	BACKUP_PROMPT_TIME,
	isBackupPromptDue,
	LAST_BACKUP_TIME,
} from '@/services/export/backup-status';
import { canSync, useAccountStore } from '@/stores/account-store';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

/** Suggests a backup once a month while the journal does not sync. */
export function BackupPrompt({ hasEntries }: { readonly hasEntries: boolean }) {
	const journal = useOpenJournal();
	const isSyncing = useAccountStore(canSync);
	const [lastBackupTime] = useDeviceValue(LAST_BACKUP_TIME);
	const [promptTime, setPromptTime] = useDeviceValue(BACKUP_PROMPT_TIME);
	// Renders again when the day changes.
	useToday();
	useEffect(() => {
		// A failed write is repeated at the next launch.
		if (hasEntries && promptTime === null)
			void Promise.allSettled([
				setDeviceValue(journal, BACKUP_PROMPT_TIME, journal.getTime()),
			]);
	}, [journal, hasEntries, promptTime]);

	if (isSyncing || !hasEntries || !promptTime || lastBackupTime === undefined) return null;
	if (!isBackupPromptDue(journal.getTime(), promptTime, lastBackupTime)) return null;
	return (
		<Notice
			testID="backup-prompt"
			icon={Archive}
			title="Time for a backup?"
			message="Your journal is on this device only."
			className="mx-4 mb-2"
		>
			<Button
				isCompact
				variant="secondary"
				label="Back up"
				onPress={() => router.navigate('/settings/export?format=backup')}
			/>
			<Button
				isCompact
				variant="ghost"
				label="Next month"
				onPress={() => void setPromptTime(journal.getTime())}
			/>
		</Notice>
	);
}
