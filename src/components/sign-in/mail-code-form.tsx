import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import type { SignInFlow } from '@/hooks/use-sign-in';
import { verificationCodeSchema } from '@common/api/auth';

import { Button } from '../ui/button';
import { FormField } from '../ui/form-field';
import { SignInFailure } from './sign-in-failure';
import { StepPage } from './step-page';

const codeFormSchema = z.object({ verificationCode: verificationCodeSchema });

interface MailCodeFormProps {
	readonly flow: SignInFlow;
	readonly email: string;
	/** The last button. */
	readonly children: ReactNode;
}

export function MailCodeForm({ flow, email, children }: MailCodeFormProps) {
	const { control, handleSubmit } = useForm({
		resolver: zodResolver(codeFormSchema),
		defaultValues: { verificationCode: '' },
	});
	const submitCode = handleSubmit((proof) => {
		if (!flow.busyMethod) flow.runAction({ method: 'link', proof });
	});
	return (
		<StepPage
			title="Check your email"
			subtitle={`A link is on its way to ${email}. Open it on this device, or enter the code from the email.`}
		>
			<View className="gap-4">
				<FormField
					control={control}
					name="verificationCode"
					label="Code"
					placeholder="8 digits"
					description="The link and the code work for 15 minutes."
					inputMode="numeric"
					autoComplete="one-time-code"
					autoFocus
					onSubmitEditing={() => void submitCode()}
				/>
				<SignInFailure error={flow.error} />
			</View>
			<View className="gap-2">
				<Button label="Sign in" isBusy={flow.busyMethod === 'link'} onPress={submitCode} />
				<Button label="Start again" variant="secondary" onPress={flow.closeLinkRequest} />
				{children}
			</View>
		</StepPage>
	);
}
