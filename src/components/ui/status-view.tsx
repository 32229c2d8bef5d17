import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { describeError } from '@/errors/user-error';

import { Button } from './button';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

const SPINNER_DELAY_MS = 300;

interface StatusViewProps {
	readonly icon: LucideIcon;
	readonly title?: string;
	readonly message: string;
	/** What to do next. */
	readonly children?: ReactNode;
}

/** Fills the space of content that is absent: an empty list, a missing entry. */
export function StatusView({ icon, title, message, children }: StatusViewProps) {
	return (
		<View className="grow items-center justify-center gap-3 px-8 py-12">
			<View className="mb-1 size-16 items-center justify-center rounded-full bg-default">
				<Icon icon={icon} size={24} tone="muted" />
			</View>
			{title ? (
				<Text variant="heading" className="text-center web:text-balance">
					{title}
				</Text>
			) : null}
			<Text tone="muted" className="max-w-sm text-center web:text-balance">
				{message}
			</Text>
			{children ? <View className="items-center gap-2 pt-2">{children}</View> : null}
		</View>
	);
}

export function ErrorView({
	error,
	onRetry,
}: {
	readonly error: unknown;
	readonly onRetry: () => void;
}) {
	return (
		<StatusView
			icon={CircleAlert}
			message={describeError(error, 'This could not be loaded. Your journal is unchanged.')}
		>
			<Button label="Try again" variant="secondary" onPress={onRetry} />
		</StatusView>
	);
}

/** Stays blank for a moment, so that a quick load does not flash a spinner. */
export function LoadingView({ message }: { readonly message?: string }) {
	const [isVisible, setIsVisible] = useState(false);
	useEffect(() => {
		const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
		return () => clearTimeout(timer);
	}, []);
	return (
		<View className="grow items-center justify-center gap-3 p-12">
			{isVisible && <Spinner />}
			{isVisible && message ? (
				<Text variant="detail" className="text-center">
					{message}
				</Text>
			) : null}
		</View>
	);
}
