import { zodResolver } from '@hookform/resolvers/zod';
import Server from 'lucide-react-native/icons/server';
import { type ReactNode, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { type TextInput, View } from 'react-native';
import { z } from 'zod';

import type { SignInFlow } from '@/hooks/use-sign-in';
import { serverUrlSchema } from '@/services/account/server-url';
import { useAccountStore } from '@/stores/account-store';
import { emailSchema, passwordSchema } from '@common/api/auth';

import { Button } from '../ui/button';
import { FormField } from '../ui/form-field';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { SignInFailure } from './sign-in-failure';
import { StepPage } from './step-page';

const mailFormSchema = z.object({ serverUrl: serverUrlSchema, email: emailSchema });
const passwordFormSchema = mailFormSchema.extend({ password: passwordSchema });

interface SignInFormProps {
	readonly flow: SignInFlow;
	/** The last button. */
	readonly children: ReactNode;
}

export function SignInForm({ flow, children }: SignInFormProps) {
	const { serverUrl, account } = useAccountStore();
	const [isServerEditable, setIsServerEditable] = useState(
		!serverUrlSchema.safeParse(serverUrl).success,
	);
	const emailRef = useRef<TextInput>(null);
	const passwordRef = useRef<TextInput>(null);
	const form = useForm({
		resolver: zodResolver(passwordFormSchema),
		defaultValues: { serverUrl: serverUrl ?? '', email: account?.email ?? '', password: '' },
	});
	const submitPassword = form.handleSubmit((values) => {
		if (!flow.busyMethod) flow.runAction({ method: 'password', ...values });
	});
	const submitEmail = async () => {
		form.clearErrors('password');
		if (await form.trigger(['serverUrl', 'email'], { shouldFocus: true }))
			flow.runAction({ method: 'mail', ...mailFormSchema.parse(form.getValues()) });
	};

	return (
		<StepPage
			title={account ? 'Welcome back' : 'Yestern'}
			subtitle={
				account
					? 'This device was signed out. Your entries are still here, and sync again once you sign in.'
					: 'A private journal that never loses a word. New here? An emailed link creates your account.'
			}
		>
			<View role="form" className="gap-4">
				{isServerEditable && (
					<FormField
						control={form.control}
						name="serverUrl"
						label="Server address"
						placeholder="journal.example.com"
						inputMode="url"
						autoCapitalize="none"
						autoCorrect={false}
						autoFocus={serverUrl !== null}
						enterKeyHint="next"
						onSubmitEditing={() => emailRef.current?.focus()}
					/>
				)}
				<FormField
					control={form.control}
					ref={emailRef}
					name="email"
					label="Email"
					placeholder="name@example.com"
					inputMode="email"
					autoComplete="email"
					autoCapitalize="none"
					autoCorrect={false}
					enterKeyHint="next"
					onSubmitEditing={() => passwordRef.current?.focus()}
				/>
				<FormField
					control={form.control}
					ref={passwordRef}
					name="password"
					label="Password"
					secureTextEntry
					autoComplete="current-password"
					autoCapitalize="none"
					enterKeyHint="go"
					onSubmitEditing={() => void submitPassword()}
				/>
				<SignInFailure error={flow.error} />
			</View>
			<View className="gap-2">
				<Button
					label="Sign in"
					isBusy={flow.busyMethod === 'password'}
					onPress={submitPassword}
				/>
				<Button
					label="Email me a link"
					variant="secondary"
					isBusy={flow.busyMethod === 'mail'}
					onPress={submitEmail}
				/>
				{children}
				{!isServerEditable && (
					<Touchable
						aria-label="Change server"
						className="min-h-11 flex-row items-center justify-center gap-2 rounded-full px-4"
						onPress={() => setIsServerEditable(true)}
					>
						<Icon icon={Server} size={14} tone="muted" />
						<Text variant="detail" className="shrink text-center">
							{serverUrl?.replace(/^https?:\/\//, '')} · Change server
						</Text>
					</Touchable>
				)}
			</View>
		</StepPage>
	);
}
