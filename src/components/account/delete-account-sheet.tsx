import { useAccountDeletion } from '@/hooks/use-account';
import { showToast } from '@/stores/toast';

import { Button } from '../ui/button';
import { ErrorMessage } from '../ui/error-message';
import { Sheet, type SheetProps } from '../ui/sheet';
import { TypedConfirmation } from './typed-confirmation';

export function DeleteAccountSheet({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>) {
	const deletion = useAccountDeletion(() => {
		onClose();
		showToast('Account deleted');
	});
	return (
		<Sheet
			title="Delete your account?"
			description="Your entries, photos and published pages are removed from the server for good. This device keeps what it holds. Photos that it hasn’t downloaded are lost, so export a backup first."
			isOpen={isOpen}
			onClose={onClose}
		>
			<TypedConfirmation
				expectedWord="delete"
				buttonLabel="Delete my account"
				isBusy={deletion.isPending}
				onConfirm={deletion.mutate}
			/>
			<ErrorMessage error={deletion.error} />
			<Button label="Cancel" variant="secondary" onPress={onClose} />
		</Sheet>
	);
}
