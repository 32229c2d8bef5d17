import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useKeyOperation } from '@/hooks/use-encryption';
import { navigateBack } from '@/hooks/use-entry-navigation';
import {
	type KeyProposal,
	proposeNewCode,
	replaceRecoveryCode,
} from '@/services/encryption/key-setup';
import { isSignedIn, useAccountStore } from '@/stores/account-store';
import { clearKeyProposals, useKeyProposalStore } from '@/stores/key-proposal-store';
import { showErrorToast, showToast } from '@/stores/toast';

import { Page } from '../layout/page';
import { SyncStatusGroup } from '../sync/sync-status-group';
import { Button } from '../ui/button';
import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { StatusView } from '../ui/status-view';
import { EncryptionSetup } from './encryption-setup';
import { NewCodeSteps } from './new-code-steps';
import { PhotoEncryptionProgress } from './photo-encryption-progress';

function EncryptionOverview() {
	const { newCode } = useKeyProposalStore();
	const replacement = useKeyOperation(
		(context, api, input: [KeyProposal, string]) => replaceRecoveryCode(context, api, ...input),
		() => {
			clearKeyProposals();
			showToast('Code replaced. The old one no longer works.');
		},
	);
	const proposal = useKeyOperation(
		async (context, api) =>
			useKeyProposalStore.setState({ newCode: await proposeNewCode(context, api) }),
		replacement.reset,
	);

	if (newCode) {
		return (
			<NewCodeSteps
				Frame={Page}
				recoveryCode={newCode.recoveryCode}
				isBusy={replacement.isPending}
				error={replacement.error}
				onSubmit={(typedCode) => replacement.mutate([newCode, typedCode])}
				onCancel={clearKeyProposals}
			/>
		);
	}
	return (
		<Page title="Encryption">
			<RowGroup footnote="A page that you publish is a separate copy, which anyone with its link can read.">
				<ListRow
					icon={ShieldCheck}
					title="Encryption is on"
					description="Entries, tags, places and photos are locked before they leave this device."
				/>
				<ListRow
					icon={KeyRound}
					title="Replace the code"
					description="If you have lost your recovery code, make a new one."
					disabled={proposal.isPending}
					onPress={() => proposal.mutate(undefined, { onError: showErrorToast })}
				/>
			</RowGroup>
			<PhotoEncryptionProgress />
			<SyncStatusGroup />
		</Page>
	);
}

export function EncryptionPage() {
	const hasSession = useAccountStore(isSignedIn);
	const isOn = useAccountStore(({ encryptionStatus }) => encryptionStatus === 'on');
	if (!hasSession) {
		return (
			<Page title="Encryption">
				<StatusView
					icon={ShieldCheck}
					message="Encryption protects what you sync. Sign in to manage it."
				>
					<Button label="Sign in" onPress={() => router.navigate('/sign-in')} />
				</StatusView>
			</Page>
		);
	}
	return isOn ? (
		<EncryptionOverview />
	) : (
		<EncryptionSetup Frame={Page} onDismiss={navigateBack} />
	);
}
