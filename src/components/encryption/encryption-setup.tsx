import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ComponentType } from 'react';
import { View } from 'react-native';

import { hasErrorCode } from '@/errors/request-error';
import { useKeyOperation } from '@/hooks/use-encryption';
import { updateEncryptionState } from '@/services/encryption/encryption-state';
import {
	type KeyProposal,
	MissingKeyError,
	proposeNewKey,
	turnOnEncryption,
	unlockEncryption,
} from '@/services/encryption/key-setup';
import { useAccountStore } from '@/stores/account-store';
import { clearKeyProposals, useKeyProposalStore } from '@/stores/key-proposal-store';

import type { StepPageProps } from '../sign-in/step-page';
import { Button } from '../ui/button';
import { ErrorMessage } from '../ui/error-message';
import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { NewCodeSteps } from './new-code-steps';
import { RecoveryCodeForm } from './recovery-code-form';

interface EncryptionSetupProps {
	readonly Frame: ComponentType<StepPageProps>;
	readonly onDismiss: () => void;
}

/** Every step from "no key on this device" to `encryptionStatus` `on`. */
export function EncryptionSetup({ Frame, onDismiss }: EncryptionSetupProps) {
	const isLocked = useAccountStore(({ encryptionStatus }) => encryptionStatus === 'locked');
	const { newKey } = useKeyProposalStore();
	const proposal = useKeyOperation(async (context) =>
		useKeyProposalStore.setState({ newKey: await proposeNewKey(context) }),
	);
	const activation = useKeyOperation(
		(context, api, input: [KeyProposal, string]) => turnOnEncryption(context, api, ...input),
		clearKeyProposals,
	);
	const unlocking = useKeyOperation(unlockEncryption, clearKeyProposals);
	const refusal = useKeyOperation(({ journal }) =>
		updateEncryptionState(journal, { isOfferOpen: false }),
	);
	const hasLostRace = hasErrorCode(activation.error, 'key_exists');
	const startSetup = () => {
		activation.reset();
		proposal.mutate();
	};

	if (newKey && !hasLostRace) {
		return (
			<NewCodeSteps
				Frame={Frame}
				recoveryCode={newKey.recoveryCode}
				isBusy={activation.isPending}
				error={activation.error}
				onSubmit={(typedCode) => activation.mutate([newKey, typedCode])}
				onCancel={clearKeyProposals}
			/>
		);
	}
	if (isLocked) {
		return (
			<Frame
				title="Enter your code"
				subtitle={
					hasLostRace
						? 'Another device turned on encryption first. Enter the code that it showed, and discard the one from here.'
						: 'Your journal is encrypted. This device needs your recovery code once, and syncs nothing until then.'
				}
			>
				<RecoveryCodeForm
					isBusy={unlocking.isPending}
					error={unlocking.error}
					onSubmit={unlocking.mutate}
				>
					{unlocking.error instanceof MissingKeyError && (
						<Button label="Make a new key" variant="secondary" onPress={startSetup} />
					)}
					<Button label="Not now" variant="ghost" onPress={onDismiss} />
				</RecoveryCodeForm>
			</Frame>
		);
	}
	return (
		<Frame title="Encryption" subtitle="Lock your journal before it leaves this device.">
			<RowGroup>
				<ListRow
					icon={ShieldCheck}
					title="Only you can read it"
					description="Not even the server can see your words, places or photos, and everything works as before."
				/>
				<ListRow
					icon={KeyRound}
					title="You hold the only key"
					description="If you lose all your devices and your recovery code, nobody can bring your journal back."
				/>
			</RowGroup>
			<ErrorMessage error={proposal.error ?? refusal.error} />
			<View className="gap-2">
				<Button
					label="Turn on encryption"
					isBusy={proposal.isPending}
					onPress={startSetup}
				/>
				<Button
					label="Not now"
					variant="ghost"
					onPress={() => refusal.mutate(undefined, { onSuccess: onDismiss })}
				/>
			</View>
		</Frame>
	);
}
