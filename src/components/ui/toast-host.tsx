import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import type { ToastAction } from '@/stores/toast';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { WindowOverlay } from './window-overlay';

function renderToast({
	type,
	text1,
	isVisible,
	hide,
	props,
}: ToastConfigParams<{ action?: ToastAction }>) {
	if (!isVisible) return null;
	const { action } = props;
	return (
		<View
			role="alert"
			className="mx-14 min-h-12 max-w-lg flex-row items-center gap-3 rounded-3xl bg-accent px-5 shadow-overlay"
		>
			{type === 'error' && <Icon icon={CircleAlert} size={18} tone="inverse" />}
			<Text variant="detail" tone="inverse" className="shrink py-3">
				{text1}
			</Text>
			{action && (
				<Touchable
					className="min-h-11 min-w-11 items-center justify-center"
					onPress={() => {
						hide();
						action.onPress();
					}}
				>
					<Text variant="strong" tone="inverse" className="text-sm underline">
						{action.label}
					</Text>
				</Touchable>
			)}
		</View>
	);
}

const TOAST_CONFIG = { success: renderToast, info: renderToast, error: renderToast };

export function ToastHost() {
	const { top } = useSafeAreaInsets();
	return (
		<WindowOverlay>
			<Toast config={TOAST_CONFIG} topOffset={top + 12} />
		</WindowOverlay>
	);
}
