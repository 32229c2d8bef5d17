import { useState } from 'react';

import { useLock } from '@/hooks/use-lock';
import { showToast } from '@/stores/toast';

import { Sheet } from '../ui/sheet';
import { PasscodeInput, WRONG_PASSCODE_MESSAGE } from './passcode-input';

const ACTION_TEXTS = {
	set: { title: 'Set passcode', result: 'Passcode set' },
	change: { title: 'Change passcode', result: 'Passcode changed' },
	remove: { title: 'Turn off passcode', result: 'Passcode turned off' },
};
const INSTRUCTIONS = {
	current: 'Enter your current passcode',
	new: 'Choose four digits you won’t forget',
	repeat: 'Enter them once more',
};

export type PasscodeAction = keyof typeof ACTION_TEXTS;

interface PasscodeStepsProps {
	readonly action: PasscodeAction;
	readonly onClose: () => void;
}

function PasscodeSteps({ action, onClose }: PasscodeStepsProps) {
	const lock = useLock();
	const [step, setStep] = useState<keyof typeof INSTRUCTIONS>(
		action === 'set' ? 'new' : 'current',
	);
	const [newPasscode, setNewPasscode] = useState('');

	const finishAction = async (saving: Promise<void>) => {
		await saving;
		onClose();
		showToast(ACTION_TEXTS[action].result);
	};
	const submitStep = async (passcode: string) => {
		if (step === 'current') {
			if (!(await lock.submitPasscode(passcode))) return WRONG_PASSCODE_MESSAGE;
			if (action === 'remove') await finishAction(lock.removePasscode());
			else setStep('new');
		} else if (step === 'new') {
			setNewPasscode(passcode);
			setStep('repeat');
		} else if (passcode === newPasscode) {
			await finishAction(lock.setPasscode(passcode));
		} else {
			setStep('new');
			return 'They didn’t match. Choose again.';
		}
		return null;
	};
	return <PasscodeInput instruction={INSTRUCTIONS[step]} onSubmit={submitStep} />;
}

export function PasscodeSheet({
	isOpen,
	...props
}: PasscodeStepsProps & { readonly isOpen: boolean }) {
	return (
		<Sheet title={ACTION_TEXTS[props.action].title} isOpen={isOpen} onClose={props.onClose}>
			<PasscodeSteps key={props.action} {...props} />
		</Sheet>
	);
}
