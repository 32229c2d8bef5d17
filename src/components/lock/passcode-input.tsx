import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withSequence,
	withTiming,
} from 'react-native-reanimated';
import { twJoin } from 'tailwind-merge';

import { describeError } from '@/errors/user-error';
import { useLockoutSeconds } from '@/hooks/use-lock';
import { playHaptic } from '@/platform/haptics';
import { PASSCODE_LENGTH } from '@/services/lock/passcode';

import { Announcement } from '../ui/announcement';
import { Text } from '../ui/text';
import { HardwareKeys } from './hardware-keys';
import { Keypad } from './keypad';

export const WRONG_PASSCODE_MESSAGE = 'Wrong passcode. Try again.';
const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];

interface PasscodeInputProps {
	readonly instruction: string;
	/** Receives each complete code. Resolves with the reason for refusing it, or null. */
	readonly onSubmit: (passcode: string) => Promise<string | null>;
	/** False while a sheet above it has the keyboard. */
	readonly hasKeyboard?: boolean;
	readonly extraKey?: ReactNode;
}

/** A status line, four dots and the keypad. Keys typed during a check begin the next code. */
export function PasscodeInput({
	instruction,
	onSubmit,
	hasKeyboard = true,
	extraKey,
}: PasscodeInputProps) {
	// Keys can arrive faster than renders.
	const digitsRef = useRef('');
	const [digitCount, setDigitCount] = useState(0);
	const [refusal, setRefusal] = useState<{ readonly message: string } | null>(null);
	const lockoutSeconds = useLockoutSeconds();
	const isLockedOut = lockoutSeconds > 0;
	if (isLockedOut && refusal) setRefusal(null);
	const shakeOffset = useSharedValue(0);
	const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));

	const submitDigits = async (passcode: string) => {
		digitsRef.current = '';
		const message = await onSubmit(passcode).catch(describeError);
		setDigitCount(digitsRef.current.length);
		if (message === null) return;
		setRefusal({ message });
		playHaptic('error');
		shakeOffset.set(
			withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: 55 }))),
		);
	};
	const handleKey = (key: string) => {
		if (isLockedOut || !/^(\d|Backspace)$/.test(key)) return;
		const digits =
			key === 'Backspace' ? digitsRef.current.slice(0, -1) : digitsRef.current + key;
		playHaptic('selection');
		digitsRef.current = digits;
		setDigitCount(digits.length);
		setRefusal(null);
		if (digits.length === PASSCODE_LENGTH) void submitDigits(digits);
	};

	const errorMessage = isLockedOut
		? `Too many tries. Try again in ${lockoutSeconds} s.`
		: refusal?.message;
	return (
		<View className="items-center gap-5">
			<Text
				role={isLockedOut ? 'timer' : 'status'}
				aria-live={isLockedOut ? 'off' : 'polite'}
				tone={errorMessage ? 'danger' : 'muted'}
				className="max-w-sm text-center tabular-nums"
			>
				{errorMessage ?? instruction}
			</Text>
			{refusal && <Announcement message={refusal.message} />}
			<Animated.View style={shakeStyle}>
				<View
					accessible
					role="img"
					aria-label={`${digitCount} of ${PASSCODE_LENGTH} digits entered`}
					className="flex-row gap-4 pb-2"
				>
					{Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
						<View
							key={index}
							className={twJoin(
								'size-3.5 rounded-full',
								index < digitCount ? 'bg-accent' : 'border-[1.5px] border-muted',
							)}
						/>
					))}
				</View>
			</Animated.View>
			<Keypad onKey={handleKey} isDisabled={isLockedOut} extraKey={extraKey} />
			{hasKeyboard && <HardwareKeys onKey={handleKey} />}
		</View>
	);
}
