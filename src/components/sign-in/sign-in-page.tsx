import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useDeviceValue } from '@/hooks/use-device-value';
import { useSignInFlow } from '@/hooks/use-sign-in';
import { HAS_LAUNCHED } from '@/services/account/account-values';
import { isKeySettled, isSignedIn, useAccountStore } from '@/stores/account-store';

import { EncryptionSetup } from '../encryption/encryption-setup';
import { Button } from '../ui/button';
import { LoadingView } from '../ui/status-view';
import { MailCodeForm } from './mail-code-form';
import { SignInForm } from './sign-in-form';
import { StepPage } from './step-page';

function navigateToTimeline(): void {
	router.dismissTo('/');
}

function CredentialSteps() {
	const flow = useSignInFlow();
	const [, setHasLaunched] = useDeviceValue(HAS_LAUNCHED);
	// expo-router passes on the phone's deep link from expo-linking; the web link has a fragment.
	const params = useLocalSearchParams<{ token?: string; '#'?: string }>();
	const token = params.token ?? new URLSearchParams(params['#']).get('token');
	const { runAction } = flow;
	useEffect(() => {
		if (token) runAction({ method: 'link', proof: { token } });
	}, [token, runAction]);

	if (flow.isLoading) return <LoadingView />;
	const localButton = (
		<Button
			label="Use without sync"
			variant="ghost"
			onPress={() => void setHasLaunched(true).then(navigateToTimeline)}
		/>
	);
	return flow.linkRequest ? (
		<MailCodeForm flow={flow} email={flow.linkRequest.email}>
			{localButton}
		</MailCodeForm>
	) : (
		<SignInForm flow={flow}>{localButton}</SignInForm>
	);
}

export function SignInPage() {
	const hasSession = useAccountStore(isSignedIn);
	const isComplete = useAccountStore((state) => isSignedIn(state) && isKeySettled(state));
	useEffect(() => {
		if (isComplete) navigateToTimeline();
	}, [isComplete]);

	if (isComplete) return <LoadingView />;
	return hasSession ? (
		<EncryptionSetup Frame={StepPage} onDismiss={navigateToTimeline} />
	) : (
		<CredentialSteps />
	);
}
