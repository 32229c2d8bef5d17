import { useMutation, useQuery } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useRuntime } from '@/hooks/use-runtime';
import { listLocalOnlyData } from '@/runtime/local-only-data';
import { signOutAndErase } from '@/runtime/sign-out';
import { isSignedIn, useAccountStore } from '@/stores/account-store';
import { useSyncStore } from '@/stores/sync-store';

import { Button } from '../ui/button';
import { ErrorMessage } from '../ui/error-message';
import { Notice } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { ErrorView, LoadingView } from '../ui/status-view';
import { TypedConfirmation } from './typed-confirmation';

interface SignOutSheetProps {
	readonly isOpen: boolean;
	readonly onClose: () => void;
}

function SignOutForm({ onClose }: Pick<SignOutSheetProps, 'onClose'>) {
	const runtime = useRuntime();
	const hasSession = useAccountStore(isSignedIn);
	const buttonLabel = hasSession ? 'Sign out and erase' : 'Erase the journal';
	const warnings = useQuery({
		queryKey: ['local-only-data'],
		gcTime: 0,
		async queryFn() {
			await useSyncStore.getState().syncNow?.();
			return listLocalOnlyData(runtime);
		},
	});
	const signOut = useMutation({
		async mutationFn() {
			// An entry from the watch can arrive while the sheet is open.
			const lines = await listLocalOnlyData(runtime);
			if (lines.some((line) => !warnings.data?.includes(line)))
				return void warnings.refetch();
			await signOutAndErase(runtime);
			onClose();
		},
	});

	if (warnings.isError) return <ErrorView error={warnings.error} onRetry={warnings.refetch} />;
	if (!warnings.data) return <LoadingView message="Checking what is only on this device…" />;
	return (
		<>
			{warnings.data.length > 0 ? (
				<>
					<Notice
						isError
						icon={TriangleAlert}
						title="Only on this device"
						message={warnings.data.map((line) => `• ${line}`).join('\n')}
					/>
					<TypedConfirmation
						expectedWord="erase"
						buttonLabel={buttonLabel}
						isBusy={signOut.isPending}
						onConfirm={signOut.mutate}
					/>
				</>
			) : (
				<Button
					label={buttonLabel}
					variant="danger"
					isBusy={signOut.isPending}
					onPress={signOut.mutate}
				/>
			)}
			<ErrorMessage error={signOut.error} />
		</>
	);
}

/** Syncs, says what would be lost, and erases. It shows counts only, so the lock screen can use it. */
export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps) {
	const hasSession = useAccountStore(isSignedIn);
	return (
		<Sheet
			title={hasSession ? 'Sign out?' : 'Erase this journal?'}
			description={
				hasSession
					? 'This erases the journal from this device. What has synced returns when you sign in again.'
					: 'This erases the journal from this device. It can’t be undone.'
			}
			isOpen={isOpen}
			onClose={onClose}
		>
			<SignOutForm onClose={onClose} />
			<Button label="Cancel" variant="secondary" onPress={onClose} />
		</Sheet>
	);
}
