import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Announcement } from './announcement';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';

interface NoticeProps extends ViewProps {
	readonly icon: LucideIcon;
	readonly title: string;
	readonly message?: string;
	readonly isError?: boolean;
	/** Compact buttons. */
	readonly children?: ReactNode;
}

/** An inline banner. */
export function Notice({
	icon,
	title,
	message,
	isError,
	children,
	className,
	...props
}: NoticeProps) {
	return (
		<Card
			role={isError ? 'alert' : undefined}
			className={twMerge('flex-row gap-3', className)}
			{...props}
		>
			{isError && <Announcement message={title} />}
			<View className="pt-0.5">
				<Icon icon={icon} tone={isError ? 'danger' : 'muted'} />
			</View>
			<View className="flex-1">
				<Text variant="strong">{title}</Text>
				{message ? <Text variant="detail">{message}</Text> : null}
				{children ? (
					<View className="flex-row flex-wrap gap-2 pt-3">{children}</View>
				) : null}
			</View>
		</Card>
	);
}
