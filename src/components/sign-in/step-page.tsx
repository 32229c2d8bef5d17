import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '../layout/keyboard';
import { AppIcon } from '../ui/app-mark';
import { Text } from '../ui/text';

export interface StepPageProps {
	readonly title: string;
	readonly subtitle: string;
	readonly children: ReactNode;
}

/** One step of signing in: a narrow, centred column with no navigation. */
export function StepPage({ title, subtitle, children }: StepPageProps) {
	const { top, bottom } = useSafeAreaInsets();
	return (
		<View className="flex-1 bg-background" style={{ paddingTop: top }}>
			<FormScrollView>
				<View
					className="w-full max-w-[432px] grow justify-center gap-6 self-center px-4 pt-6"
					style={{ paddingBottom: bottom + 32 }}
				>
					<View className="gap-1 px-1">
						<View className="pb-3">
							<AppIcon />
						</View>
						<Text
							variant="title"

							className="text-[44px] leading-[52px]"
						>
							{title}
						</Text>
						<Text tone="muted">{subtitle}</Text>
					</View>
					{children}
				</View>
			</FormScrollView>
		</View>
	);
}
