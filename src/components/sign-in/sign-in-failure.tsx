import { useState } from 'react';

import { OtherAccountError } from '@/services/account/sign-in';
import { useAccountStore } from '@/stores/account-store';

import { SignOutSheet } from '../account/sign-out-sheet';
import { Button } from '../ui/button';
import { ErrorMessage } from '../ui/error-message';

/** Shows why signing in failed, and offers the erase that another account needs. */
export function SignInFailure({ error }: { readonly error: unknown }) {
	const hasAccount = useAccountStore(({ account }) => account !== null);
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	if (!(error instanceof OtherAccountError)) return <ErrorMessage error={error} />;
	return (
		<>
			{hasAccount && <ErrorMessage error={error} />}
			{hasAccount && (
				<Button
					isCompact
					label="Erase this journal"
					variant="secondary"
					className="self-start"
					onPress={() => setIsSheetOpen(true)}
				/>
			)}
			<SignOutSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
		</>
	);
}
