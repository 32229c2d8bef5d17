import { useState } from 'react';
import { View } from 'react-native';

import { isSignedIn, useAccountStore } from '@/stores/account-store';

import { SignOutSheet } from '../account/sign-out-sheet';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';

/** Says that there is no recovery, then offers the sign-out warning. */
export function ForgottenPasscodeSheet({ onClosed }: { readonly onClosed: () => void }) {
	const [choice, setChoice] = useState<'signOut' | 'cancel' | null>(null);
	const [isWarningOpen, setIsWarningOpen] = useState(false);
	const hasSession = useAccountStore(isSignedIn);
	const remedy = hasSession ? 'sign out, which erases' : 'erase';
	return (
		<>
			<Sheet
				title="Forgot passcode?"
				description={`A passcode can’t be recovered or reset. The only way past it is to ${remedy} the journal on this device. Entries that have synced come back when you sign in again.`}
				isOpen={choice === null}
				onClose={() => setChoice('cancel')}
				onClosed={choice === 'signOut' ? () => setIsWarningOpen(true) : onClosed}
			>
				<View className="gap-2">
					<Button label="Try another code" onPress={() => setChoice('cancel')} />
					<Button
						variant="secondary"
						label={hasSession ? 'Sign out…' : 'Erase…'}
						onPress={() => setChoice('signOut')}
					/>
				</View>
			</Sheet>
			<SignOutSheet isOpen={isWarningOpen} onClose={onClosed} />
		</>
	);
}
