import { useMutation } from '@tanstack/react-query';
import GlobeLock from 'lucide-react-native/icons/globe-lock';
import { useState } from 'react';

import { useOpenJournal } from '@/hooks/use-runtime';
import { unpublishEntry } from '@/services/publishing/known-pages';
import type { KnownPage } from '@/services/publishing/sharing-values';
import { apiClient } from '@/stores/account-store';
import { showToast } from '@/stores/toast';

import { Button } from '../ui/button';
import { ErrorMessage } from '../ui/error-message';
import { Notice } from '../ui/notice';
import { DelayedRemovalNotice } from './delayed-removal-notice';

interface UnpublishButtonProps {
	readonly page: KnownPage;
	readonly onRemoved: () => void;
}

/** Asks within the open sheet, then removes the page. */
export function UnpublishButton({ page: { entryId, removal }, onRemoved }: UnpublishButtonProps) {
	const journal = useOpenJournal();
	const [isConfirming, setIsConfirming] = useState(false);
	const { mutate, isPending, error } = useMutation({
		mutationFn: () => unpublishEntry(journal, apiClient, entryId),
		onSuccess() {
			onRemoved();
			showToast('Page unpublished');
		},
	});
	if (removal === 'delayed') return <DelayedRemovalNotice entryId={entryId} />;
	if (!isConfirming)
		return (
			<Button label="Unpublish" variant="dangerGhost" onPress={() => setIsConfirming(true)} />
		);
	return (
		<>
			<Notice
				icon={GlobeLock}
				title="Take this page down?"
				message="Its link stops working for good, and its views are reset. The entry stays in your journal."
			>
				<Button
					isCompact
					variant="danger"
					label="Unpublish"
					isBusy={isPending}
					onPress={mutate}
				/>
				<Button
					isCompact
					variant="secondary"
					label="Keep it"
					isDisabled={isPending}
					onPress={() => setIsConfirming(false)}
				/>
			</Notice>
			<ErrorMessage error={error} />
		</>
	);
}
