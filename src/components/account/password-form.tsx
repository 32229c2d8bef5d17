import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { hasErrorCode } from '@/errors/request-error';
import { usePasswordChange } from '@/hooks/use-account';
import { showToast } from '@/stores/toast';
import { newPasswordSchema } from '@common/api/account';
import { passwordSchema } from '@common/api/auth';

import { Button } from '../ui/button';
import { ErrorMessage } from '../ui/error-message';
import { FormField } from '../ui/form-field';

interface PasswordFormProps {
	readonly needsCurrentPassword: boolean;
	readonly onSaved: () => void;
}

export function PasswordForm({ needsCurrentPassword, onSaved }: PasswordFormProps) {
	const change = usePasswordChange();
	const { control, handleSubmit, setError } = useForm({
		resolver: zodResolver(
			z.object({
				currentPassword: needsCurrentPassword ? passwordSchema : z.string(),
				password: newPasswordSchema,
			}),
		),
		defaultValues: { currentPassword: '', password: '' },
	});
	const submitForm = handleSubmit(({ password, currentPassword }) =>
		change.mutate(
			{ password, currentPassword: currentPassword || undefined },
			{
				onSuccess() {
					onSaved();
					showToast('Password saved');
				},
				onError(error) {
					if (hasErrorCode(error, 'invalid_credentials'))
						setError('currentPassword', {
							message: 'That isn’t your current password.',
						});
				},
			},
		),
	);

	return (
		<>
			{needsCurrentPassword && (
				<FormField
					control={control}
					name="currentPassword"
					label="Current password"
					secureTextEntry
					autoCapitalize="none"
					autoComplete="current-password"
					autoFocus
				/>
			)}
			<FormField
				control={control}
				name="password"
				label="New password"
				description={`At least ${newPasswordSchema.minLength} characters.`}
				secureTextEntry
				autoCapitalize="none"
				autoComplete="new-password"
				autoFocus={!needsCurrentPassword}
				onSubmitEditing={() => void submitForm()}
			/>
			{!hasErrorCode(change.error, 'invalid_credentials') && (
				<ErrorMessage error={change.error} />
			)}
			<Button label="Save password" isBusy={change.isPending} onPress={submitForm} />
		</>
	);
}
