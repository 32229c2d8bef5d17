import { useEffect, useState } from 'react';
import { BackHandler, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBiometricKind, useLock } from '@/hooks/use-lock';
import { useLockStore } from '@/stores/lock-store';

import { AppIcon } from '../ui/app-mark';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { createLazyComponent, loadSecondaryScreens } from '../ui/lazy-component';
import { Text } from '../ui/text';
import { BIOMETRIC_LABELS } from './biometric-labels';
import { KEY_CLASS_NAME } from './keypad';
import { PasscodeInput, WRONG_PASSCODE_MESSAGE } from './passcode-input';

const ForgottenPasscodeSheet = createLazyComponent(
	async () => (await loadSecondaryScreens()).ForgottenPasscodeSheet,
);

/** Android's Back would otherwise close the page that waits beneath the lock. */
function useExitOnBack(): void {
	useEffect(() => {
		if (Platform.OS !== 'android') return;
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
			BackHandler.exitApp();
			return true;
		});
		return () => subscription.remove();
	}, []);
}

export function LockPage() {
	const lock = useLock();
	const insets = useSafeAreaInsets();
	const usesBiometrics = useLockStore(({ settings }) => settings?.usesBiometrics);
	const biometricKind = useBiometricKind();
	const [isHelpOpen, setIsHelpOpen] = useState(false);
	useExitOnBack();

	const biometricKey = usesBiometrics && biometricKind && (
		<IconButton
			size={28}
			className={KEY_CLASS_NAME}
			onPress={lock.requestBiometricUnlock}
			{...BIOMETRIC_LABELS[biometricKind]}
		/>
	);
	return (
		<View
			role="main"
			className="flex-1"
			style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
		>
			<ScrollView
				keyboardShouldPersistTaps="always"
				alwaysBounceVertical={false}
				contentContainerClassName="grow items-center justify-center px-4 py-2"
			>
				<AppIcon />
				<Text variant="title" className="pt-3 pb-1">
					Locked
				</Text>
				<PasscodeInput
					instruction="Enter your passcode"
					hasKeyboard={!isHelpOpen}
					extraKey={biometricKey}
					onSubmit={async (passcode) =>
						(await lock.submitPasscode(passcode)) ? null : WRONG_PASSCODE_MESSAGE
					}
				/>
				<Button
					isCompact
					variant="ghost"
					label="Forgot passcode?"
					className="mt-4"
					onPress={() => setIsHelpOpen(true)}
				/>
			</ScrollView>
			{isHelpOpen && (
				<View className="absolute inset-x-0 bottom-0 bg-background">
					<ForgottenPasscodeSheet onClosed={() => setIsHelpOpen(false)} />
				</View>
			)}
		</View>
	);
}
