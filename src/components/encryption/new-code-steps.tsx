import { type ComponentType, useState } from 'react';
import { View } from 'react-native';

import type { StepPageProps } from '../sign-in/step-page';
import { Button } from '../ui/button';
import { RecoveryCodeCard } from './recovery-code-card';
import { RecoveryCodeForm } from './recovery-code-form';

interface NewCodeStepsProps {
	readonly Frame: ComponentType<StepPageProps>;
	readonly recoveryCode: string;
	readonly isBusy: boolean;
	readonly error: unknown;
	readonly onSubmit: (typedCode: string) => void;
	readonly onCancel: () => void;
}

/** Shows a new recovery code, then asks for it. */
export function NewCodeSteps({ Frame, recoveryCode, onCancel, ...formProps }: NewCodeStepsProps) {
	const [isConfirming, setIsConfirming] = useState(false);
	return isConfirming ? (
		<Frame title="Enter it once" subtitle="Use the copy you saved, to be sure that it’s right.">
			<RecoveryCodeForm {...formProps}>
				<Button
					label="Show the code again"
					variant="ghost"
					onPress={() => setIsConfirming(false)}
				/>
			</RecoveryCodeForm>
		</Frame>
	) : (
		<Frame
			title="Save this code"
			subtitle="It opens your journal on a new device. Keep it somewhere safe, away from this one: it isn’t shown again."
		>
			<RecoveryCodeCard recoveryCode={recoveryCode} />
			<View className="gap-2">
				<Button label="Continue" onPress={() => setIsConfirming(true)} />
				<Button label="Cancel" variant="ghost" onPress={onCancel} />
			</View>
		</Frame>
	);
}
